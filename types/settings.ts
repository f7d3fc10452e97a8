// The user's preferences, and the few dates that the app remembers beside them.
import type { Language } from "./library";

export interface Settings {
  theme: "system" | "light" | "dark";
  /** Null follows the phone. */
  reduceMotion: boolean | null;
  footerLink: boolean;
  remindersOn: boolean;
  defaultLangs: Language[];
  namePattern: string;
  lastScanAt: string | null;
  reminderId: string | null;
  /** The language of the screens; null follows the phone. */
  language: Language | null;
  /** Whether the app has asked, by itself, for leave to notify. It does so once. */
  askedToNotify: boolean;
  installedAt: string | null;
  lastBackupAt: string | null;
  appLock: boolean;
  sortBy: "date" | "name";
  layout: "list" | "grid";
}
