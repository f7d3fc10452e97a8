// Dates and sizes in the app's language, with the Latin digits that forms and bills use.
import { useTranslation } from "react-i18next";

import { formatBytes } from "@/core/format/bytes";
import { plainly } from "@/core/typed/plain";

function formatsFor(language: string) {
  const dated = (options: Intl.DateTimeFormatOptions) => {
    const format = new Intl.DateTimeFormat(`${language}-IN-u-nu-latn`, options);
    // Hermes on iOS ignores the digits that the locale asks for.
    return (date: string | Date) => format.format(new Date(date)).replace(/[०-९]+/g, plainly);
  };
  return {
    date: dated({ day: "numeric", month: "short", year: "numeric" }),
    month: dated({ month: "long", year: "numeric" }),
    time: dated({ hour: "numeric", minute: "2-digit" }),
    bytes: formatBytes,
  };
}

/** Hermes is slow to make a formatter, so a list's rows share them. */
const made: Record<string, ReturnType<typeof formatsFor>> = {};

const sharedFormats = (language: string) => (made[language] ??= formatsFor(language));

export function useFormat() {
  return sharedFormats(useTranslation().i18n.language);
}
