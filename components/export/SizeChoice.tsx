// The limits that portals most often set, and a field for any other.
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { KB, MB } from "@/constants/limits";
import { formatBytes } from "@/core/format/bytes";
import { say } from "@/services/language";

import { Chip, ChipGroup } from "../Chip";
import { Text } from "../Text";
import { TextField } from "../TextField";
import type { Fields, useChoices } from "./useChoices";

const PRESETS = [100 * KB, 200 * KB, 500 * KB, MB];

interface Props {
  label: string;
  choices: ReturnType<typeof useChoices>;
}

export function SizeChoice({ label, choices: { fields, maxBytes, problems, change } }: Props) {
  const { t } = useTranslation();
  const chip = (size: Fields["size"], words: string) => (
    <Chip key={size} label={words} chosen={fields.size === size} onPress={() => change({ size })} />
  );
  return (
    <>
      <View>
        <Text size={13} weight="semibold" soft>
          {label}
        </Text>
        <ChipGroup label={label}>
          {chip("any", t("export.anySize"))}
          {PRESETS.map((bytes) => chip(bytes, formatBytes(bytes)))}
          {chip("typed", t("export.otherSize"))}
        </ChipGroup>
      </View>
      {fields.size === "typed" && (
        <TextField
          autoFocus
          autoCorrect={false}
          autoCapitalize="characters"
          label={t("export.limit")}
          value={fields.typedLimit}
          onChangeText={(typedLimit) => change({ typedLimit })}
          hint={
            maxBytes ? t("export.atMost", { size: formatBytes(maxBytes) }) : t("export.limitHint")
          }
          problem={problems.limit && say(problems.limit)}
        />
      )}
    </>
  );
}
