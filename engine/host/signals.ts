// The single words on the wire. Requests and replies are JSON, so none can be taken for these.

export const SIGNALS = {
  /** From the host page to the app. */
  ready: "ready",
  died: "died",
  /** From the app to the worker, after each chunk. */
  stored: "stored",
};
