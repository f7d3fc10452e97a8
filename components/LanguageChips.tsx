// The languages to read. The last one cannot be switched off.
import { useTranslation } from "react-i18next";

import { LANGUAGES } from "@/constants/languages";
import type { Language } from "@/types/library";

import { Chip, ChipGroup } from "./Chip";

interface Props {
  label: string;
  chosen: Language[];
  onChange(chosen: Language[]): void;
}

export function LanguageChips({ label, chosen, onChange }: Props) {
  const { t } = useTranslation();

  function toggle(tapped: Language) {
    const next = LANGUAGES.filter(
      (language) => chosen.includes(language) !== (language === tapped),
    );
    if (next.length > 0) onChange(next);
  }

  return (
    <ChipGroup label={label}>
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          role="checkbox"
          label={t(`languages.${language}`)}
          icon={chosen.includes(language) ? "check" : "plus"}
          chosen={chosen.includes(language)}
          onPress={() => toggle(language)}
        />
      ))}
    </ChipGroup>
  );
}
