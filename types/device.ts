// All that the app needs from what it runs on. Each entry point hands in one of these.
import type { ComponentType, Ref } from "react";

import type { EngineHost } from "./engine";
import type { Destination, FileStore, ImageTools, OutsideFile } from "./files";
import type { Recogniser } from "./recogniser";
import type { Sql } from "./sql";

export type Unsubscribe = () => void;

/** "undecided" means that the user has not been asked yet. */
export type PermissionState = "granted" | "denied" | "undecided";

export interface Permission {
  state(): Promise<PermissionState>;
  request(): Promise<PermissionState>;
}

export interface Shutter {
  /** One shot at a time, and only after `onReady`. */
  shoot(): Promise<OutsideFile>;
}

export interface PreviewProps {
  ref: Ref<Shutter>;
  torch: boolean;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  permission: Permission;
  /** Fills its parent, which must be 3:4, and holds the camera for as long as it is mounted. */
  Preview: ComponentType<PreviewProps>;
}

export interface ReaderHandle {
  goTo(index: number): void;
}

/** Pages count from 0. `path` and `startPage` are read once. */
export interface ReaderProps {
  ref: Ref<ReaderHandle>;
  path: string;
  startPage: number;
  onPage(index: number): void;
  onScale(scale: number): void;
  onError(): void;
}

/** A picker that the user backs out of gives nothing. */
export interface Pickers {
  /** In the order picked. */
  photos(limit: number): Promise<OutsideFile[]>;
  pdfs(): Promise<OutsideFile[]>;
  archive(): Promise<OutsideFile | null>;
  folder(): Promise<Destination | null>;
}

export interface Sharing {
  /** Opens the share sheet. The receiver sees the file's own name, and may read it much later. */
  send(path: string, mimeType: string): Promise<void>;
  /** Null where the platform has no Downloads folder. */
  downloads: Destination | null;
  /** Files from other apps, including those that started this one. */
  onReceive(listener: (files: OutsideFile[]) => void): Unsubscribe;
}

export interface Notice {
  title: string;
  body: string;
  /** The name under which Android's settings list these notices. */
  channel: string;
}

export interface Notifications {
  permission: Permission;
  /** Gives the notification's id. */
  schedule(notice: Notice, at: Date): Promise<string>;
  cancelAll(): Promise<void>;
  /** Taps on a notification, including the one that started the app. */
  onTap(listener: () => void): Unsubscribe;
}

export interface Lock {
  /** Whether the phone has a passcode, a fingerprint or a face to ask for. */
  available(): Promise<boolean>;
  unlock(prompt: string): Promise<boolean>;
  hideFromSwitcher(hidden: boolean): Promise<void>;
}

export interface System {
  version: string;
  /** The address in the footer of scanned pages. */
  appLink: string;
  newId(): string;
  /** The user's languages as two-letter codes, best first. */
  languages(): string[];
  openSettings(page: "app" | "notifications"): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Runs a worklet away from the JS thread, and always on the same other one. */
  offThread<Values extends unknown[], Result>(
    worklet: (...values: Values) => Result,
    ...values: Values
  ): Promise<Result>;
  inForeground(): boolean;
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
  /** Takes over the hardware back button. The newest listener wins. */
  onBack(listener: () => void): Unsubscribe;
}

export interface Device {
  openDatabase(): Promise<Sql>;
  files: FileStore;
  images: ImageTools;
  recogniser: Recogniser;
  engine: EngineHost;
  camera: Camera;
  /** The platform's own PDF view, where it has one. */
  Reader: ComponentType<ReaderProps> | null;
  pickers: Pickers;
  sharing: Sharing;
  notifications: Notifications;
  lock: Lock;
  system: System;
}
