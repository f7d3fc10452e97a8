// How a caller follows and stops work that takes time.

export interface Progress {
  done: number;
  total: number;
}

export interface Job {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}
