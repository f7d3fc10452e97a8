// What a call's handler is given to reach the world outside the worker.

export interface Ranges {
  size: number;
  /** A range that passes the end of the file is cut short. */
  read(offset: number, length: number): Uint8Array;
}

export interface Task {
  /** A file in the data folder, or one of the engine's own. Rejects when it is missing. */
  open(path: string): Promise<Blob>;
  /** The same, for a file that may be too large to hold. */
  openRanges(path: string): Promise<Ranges>;
  /** Gives the app bytes to store if the call succeeds. Further writes to a path are appended. */
  write(path: string, bytes: Uint8Array): void;
  /** Also tells the app that a long call is alive. */
  progress(done: number, total: number): void;
}

export type Handlers<Calls> = {
  [Name in keyof Calls]: Calls[Name] extends (input: infer Input) => infer Output
    ? (input: Input, task: Task) => Promise<Output>
    : never;
};
