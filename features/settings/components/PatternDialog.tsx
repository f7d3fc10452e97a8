// Edits the automatic name, showing what it gives as the user types.
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/overlay";
import { TextField } from "@/components/TextField";
import { autoName, DEFAULT_NAME_PATTERN, patternProblem, tidyName } from "@/core/names";
import { useSetting } from "@/hooks/useSetting";
import { say } from "@/services/language";

import { useChangeSettings } from "../hooks/useChangeSettings";

export function PatternDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const change = useChangeSettings();
  const [pattern, setPattern] = useState(useSetting("namePattern"));
  const problem = patternProblem(pattern);

  async function save() {
    if (!problem && (await change({ namePattern: tidyName(pattern) }))) onClose();
  }

  return (
    <Dialog
      title={t("settings.pattern")}
      text={t("settings.patternHelp")}
      onClose={onClose}
      buttons={[
        { label: t("common.cancel"), onPress: onClose },
        { label: t("common.save"), disabled: problem !== null, onPress: save },
      ]}
    >
      <TextField
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        label={t("settings.patternField")}
        value={pattern}
        onChangeText={setPattern}
        onSubmitEditing={save}
        problem={problem && say(problem)}
        hint={t("settings.preview", { name: autoName(pattern, new Date()) })}
      />
      {pattern !== DEFAULT_NAME_PATTERN && (
        <Button
          kind="plain"
          label={t("settings.resetPattern")}
          onPress={() => setPattern(DEFAULT_NAME_PATTERN)}
        />
      )}
    </Dialog>
  );
}
