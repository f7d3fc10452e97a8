// Notices a worker that has stopped answering.

/** The slowest single step, a dense page on a slow phone, should take a fraction of this. */
const SILENT_SECONDS = 90;

/**
 * Counts ticks, not the clock, and only in the foreground: a phone holds timers behind a picker
 * or a locked screen, and that time says nothing about the worker.
 */
export function startWatchdog(inForeground: () => boolean, onSilence: () => void) {
  let ticks = 0;
  const timer = setInterval(() => {
    if (inForeground() && ++ticks >= SILENT_SECONDS) onSilence();
  }, 1000);
  return {
    feed: () => void (ticks = 0),
    stop: () => clearInterval(timer),
  };
}
