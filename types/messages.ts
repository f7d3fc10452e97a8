// Words for the user, named by their key in locales/ so that any layer can choose them.
import type { ParseKeys } from "i18next";

import type { en } from "@/locales";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type MessageKey = ParseKeys;

export interface Message {
  key: MessageKey;
  values?: Record<string, string | number>;
}
