// The engine's calls, and the string messages that carry them between the app and the worker.
import type { ComponentType } from "react";

import type { ArchiveCalls } from "./calls/archive";
import type { FinderCalls } from "./calls/finder";
import type { ImagingCalls } from "./calls/imaging";
import type { PdfCalls } from "./calls/pdf";
import type { ShapingCalls } from "./calls/shaping";
import type { Message } from "./messages";

/** Inputs and outputs are plain JSON. Anything large travels as a file, named by its path. */
export type EngineCalls = PdfCalls & FinderCalls & ImagingCalls & ShapingCalls & ArchiveCalls;

export type CallName = keyof EngineCalls;
export type CallInput<Name extends CallName> = Parameters<EngineCalls[Name]>[0];
export type CallOutput<Name extends CallName> = ReturnType<EngineCalls[Name]>;

export interface EngineRequest {
  name: CallName;
  input: unknown;
}

/** The worker takes one request at a time, and ends its replies with "done" or "failed". */
export type EngineReply =
  | { type: "chunk"; path: string; first: boolean; base64: string }
  | { type: "progress"; done: number; total: number }
  | { type: "alive" }
  | { type: "done"; output: unknown }
  | { type: "failed"; reason: string; message?: Message };

export interface EngineEvents {
  onMessage(text: string): void;
  onDeath(): void;
}

export interface EngineLink {
  send(text: string): void;
  stop(): void;
}

export interface EngineHost {
  /** Starts a fresh worker. */
  start(events: EngineEvents): Promise<EngineLink>;
  /** Mounted once at the root, where the worker needs a view to live in. */
  View?: ComponentType;
}
