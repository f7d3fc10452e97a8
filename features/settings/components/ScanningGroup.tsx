import { useTranslation } from "react-i18next";

import { LanguageChips } from "@/components/LanguageChips";
import { present } from "@/components/overlay";
import { Row, SwitchRow } from "@/components/Row";
import { useSetting } from "@/hooks/useSetting";

import { Group, Stacked } from "./Group";
import { PatternDialog } from "./PatternDialog";
import { RemindersRow } from "./RemindersRow";
import { useChangeSettings } from "../hooks/useChangeSettings";

export function ScanningGroup() {
  const { t } = useTranslation();
  const change = useChangeSettings();
  const footerLink = useSetting("footerLink");
  const defaultLangs = useSetting("defaultLangs");
  const namePattern = useSetting("namePattern");
  return (
    <Group title={t("settings.scanning")} icon="line-scan">
      <SwitchRow
        label={t("settings.footer")}
        hint={t("settings.footerHint")}
        on={footerLink}
        onChange={(footerLink) => change({ footerLink })}
      />
      <RemindersRow />
      <Stacked label={t("settings.ocrLanguages")}>
        <LanguageChips
          label={t("settings.ocrLanguages")}
          chosen={defaultLangs}
          onChange={(defaultLangs) => change({ defaultLangs })}
        />
      </Stacked>
      <Row
        label={t("settings.pattern")}
        hint={namePattern}
        onPress={() => present((close) => <PatternDialog onClose={close} />)}
      />
    </Group>
  );
}
