import { useTranslation } from "react-i18next";

import { choose } from "@/components/overlay";
import { Row, SwitchRow } from "@/components/Row";
import { type Option, Segments } from "@/components/Segments";
import { LANGUAGES } from "@/constants/languages";
import { useSetting } from "@/hooks/useSetting";
import { useTheme } from "@/hooks/useTheme";
import type { Settings } from "@/types/settings";

import { Group, Stacked } from "./Group";
import { useChangeSettings } from "../hooks/useChangeSettings";

export function AppearanceGroup() {
  const { t } = useTranslation();
  const change = useChangeSettings();
  const theme = useSetting("theme");
  const language = useSetting("language");
  const followsPhone = useSetting("reduceMotion") === null;
  const { reduceMotion } = useTheme();

  const themes: Option<Settings["theme"]>[] = [
    { value: "system", label: t("settings.themes.system"), icon: "cellphone" },
    { value: "light", label: t("settings.themes.light"), icon: "white-balance-sunny" },
    { value: "dark", label: t("settings.themes.dark"), icon: "weather-night" },
  ];
  // Each language is named in itself, so that it can be found from any other.
  const languages: Option<Settings["language"]>[] = [
    { value: null, label: t("settings.phoneLanguage") },
    ...LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`, { lng: value }) })),
  ];

  async function chooseLanguage() {
    const chosen = await choose(t("settings.language"), languages, language);
    if (chosen !== undefined) await change({ language: chosen });
  }

  return (
    <Group title={t("settings.appearance")} icon="palette-outline">
      <Stacked label={t("settings.theme")}>
        <Segments
          label={t("settings.theme")}
          options={themes}
          chosen={theme}
          onChange={(theme) => change({ theme })}
        />
      </Stacked>
      <Row
        label={t("settings.language")}
        value={languages.find(({ value }) => value === language)?.label}
        onPress={chooseLanguage}
      />
      <SwitchRow
        label={t("settings.reduceMotion")}
        hint={followsPhone ? t("settings.followsPhone") : undefined}
        on={reduceMotion}
        onChange={(reduceMotion) => change({ reduceMotion })}
      />
    </Group>
  );
}
