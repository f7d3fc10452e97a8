// The language of the app's own words: the user's choice, else the phone's, else English.
import "intl-pluralrules";

import { createInstance } from "i18next";

import { LANGUAGES } from "@/constants/languages";
import { explain } from "@/core/jobs";
import { en, hi, mr } from "@/locales";
import type { System } from "@/types/device";
import type { Language } from "@/types/library";
import type { Message } from "@/types/messages";

export const i18n = createInstance();

void i18n.init({
  resources: { en: { translation: en }, hi: { translation: hi }, mr: { translation: mr } },
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // Nothing here is drawn as HTML, and a user's text must reach the screen as typed.
  interpolation: { escapeValue: false },
});

export function speak(system: System, chosen: Language | null): void {
  const spoken = system.languages().find((code) => LANGUAGES.some((known) => known === code));
  const language = chosen ?? spoken ?? "en";
  if (language !== i18n.language) void i18n.changeLanguage(language);
}

export function say({ key, values }: Message): string {
  return i18n.t(key, { ...values, defaultValue: key });
}

/** What the user is told about an error. */
export function sayError(error: unknown): string {
  return say(explain(error));
}
