// The last step of a scan: its name, its date and what to read. The defaults need no tap.
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LanguageChips } from "@/components/LanguageChips";
import { Dialog, present } from "@/components/overlay";
import { Row, SwitchRow } from "@/components/Row";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { autoName, nameProblem } from "@/core/names";
import { useDraftPages } from "@/hooks/useDraft";
import { useFormat } from "@/hooks/useFormat";
import { useSetting } from "@/hooks/useSetting";
import { groupBySheet, type SaveChoices } from "@/services/draft";
import { say } from "@/services/language";

import { DateSheet } from "./DateSheet";

interface Props {
  /** What the user had set when the dialog was last closed. */
  earlier: Partial<SaveChoices>;
  /** The dialog stays open meanwhile, so a save that fails loses nothing that was typed. */
  onSave(choices: SaveChoices): void;
  onCancel(changes: Partial<SaveChoices>): void;
}

export function SaveDialog({ earlier, onSave, onCancel }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const pattern = useSetting("namePattern");
  const languages = useSetting("defaultLangs");
  const several = groupBySheet(useDraftPages()).length > 1;
  const [now] = useState(() => new Date());
  const [changes, setChanges] = useState(earlier);
  const change = (more: Partial<SaveChoices>) => setChanges((old) => ({ ...old, ...more }));

  // The automatic name follows the date until the user types another.
  const { date = now } = changes;
  const choices = { name: autoName(pattern, date), date, languages, ocr: true, ...changes };
  const problem = nameProblem(choices.name);
  const cancel = () => onCancel(changes);

  async function pickDate() {
    const picked = await present<Date>((close) => <DateSheet initial={date} onClose={close} />);
    if (picked) change({ date: picked });
  }

  return (
    <Dialog
      title={t("scan.saveTitle")}
      onClose={cancel}
      buttons={[
        { label: t("common.cancel"), onPress: cancel },
        { label: t("common.save"), disabled: problem !== null, onPress: () => onSave(choices) },
      ]}
    >
      <TextField
        label={t("common.name")}
        value={choices.name}
        placeholder={autoName(pattern, date)}
        onChangeText={(name) => change({ name })}
        problem={problem && say(problem)}
        selectTextOnFocus
        returnKeyType="done"
      />
      <View>
        <Row
          flush
          label={t("scan.when")}
          hint={`${format.date(date)}, ${format.time(date)}`}
          onPress={pickDate}
        />
        {several && (
          <SwitchRow
            flush
            label={t("scan.separate")}
            hint={t("scan.separateHint")}
            on={choices.separate ?? false}
            onChange={(separate) => change({ separate })}
          />
        )}
        <SwitchRow
          flush
          label={t("scan.runOcr")}
          hint={t("scan.runOcrHint")}
          on={choices.ocr}
          onChange={(ocr) => change({ ocr })}
        />
      </View>
      <View>
        <Text size={13} weight="semibold" soft aria-hidden>
          {t("scan.languages")}
        </Text>
        <LanguageChips
          label={t("scan.languages")}
          chosen={choices.languages}
          onChange={(chosen) => change({ languages: chosen })}
        />
      </View>
    </Dialog>
  );
}
