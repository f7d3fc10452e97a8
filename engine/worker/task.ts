// What a call's handler is given to reach the world outside the worker.

export interface Task {
  /** A file in the data folder, or one of the engine's own. Rejects when it is missing. */
  open(path: string): Promise<Blob>;
  /** Sends bytes for the app to store. Further writes to a path in one call are appended. */
  write(path: string, bytes: Uint8Array): void;
  /** Also tells the app that a long call is alive. */
  progress(done: number, total: number): void;
}

export type Handlers<Calls> = {
  [Name in keyof Calls]: Calls[Name] extends (input: infer Input) => infer Output
    ? (input: Input, task: Task) => Promise<Output>
    : never;
};
