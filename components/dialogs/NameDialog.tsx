// Asks for a name. It stays open, with the reason under the field, until the name is saved.
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, type TextInput } from "react-native";

import { explain } from "@/core/jobs";
import { nameProblem } from "@/core/names";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { useTheme } from "@/hooks/useTheme";
import { say } from "@/services/language";
import type { Message } from "@/types/messages";

import { Chip, ChipGroup } from "../Chip";
import { Dialog } from "../overlay";
import { Text } from "../Text";
import { TextField } from "../TextField";

interface Props {
  title: string;
  name: string;
  /** A name that one tap puts in the field. */
  suggestion?: string;
  onSave(typed: string): Promise<void>;
  onClose(): void;
}

export function NameDialog({ title, name, suggestion, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState(name);
  const [failure, setFailure] = useState<Message | null>(null);
  const alone = useOneAtATime();
  const problem = nameProblem(typed) ?? failure;
  const { duration } = useTheme();
  const field = useRef<TextInput>(null);

  // A field that is still fading in does not take the focus.
  useEffect(() => {
    const timer = setTimeout(() => field.current?.focus(), duration);
    return () => clearTimeout(timer);
  }, [duration]);

  function type(text: string) {
    setTyped(text);
    setFailure(null);
  }

  function save() {
    alone(() => onSave(typed).catch((error: unknown) => setFailure(explain(error))));
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      buttons={[
        { label: t("common.cancel"), onPress: onClose },
        { label: t("common.save"), disabled: nameProblem(typed) !== null, onPress: save },
      ]}
    >
      <TextField
        ref={field}
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        label={t("common.name")}
        value={typed}
        problem={problem && say(problem)}
        onChangeText={type}
        onSubmitEditing={save}
      />
      {suggestion !== undefined && (
        <ChipGroup label={t("files.fromHeading")}>
          <Text size={13} weight="semibold" soft aria-hidden style={styles.caption}>
            {t("files.fromHeading")}
          </Text>
          <Chip
            role="button"
            icon="format-title"
            label={suggestion}
            onPress={() => type(suggestion)}
          />
        </ChipGroup>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ caption: { width: "100%" } });
