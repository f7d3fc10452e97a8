// A labelled input, with its problem or its hint right below it.
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import { Input, type InputProps } from "./Input";
import { LiveText } from "./LiveText";
import { Text } from "./Text";

interface Props extends Omit<InputProps, "onFocus" | "onBlur"> {
  problem?: string | null;
  hint?: string;
}

export function TextField({ problem, hint, style, ...input }: Props) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(input.autoFocus);
  const calmEdge = focused ? colors.primary : colors.outline;
  const note = problem ?? hint;
  return (
    <View style={styles.field}>
      <Text size={13} weight="semibold" soft aria-hidden>
        {input.label}
      </Text>
      <Input
        {...input}
        textAlignVertical={input.multiline ? "top" : "center"}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[styles.input, { borderColor: problem ? colors.danger : calmEdge }, style]}
      />
      {note !== undefined && (
        <LiveText
          size={13}
          role={problem ? "alert" : undefined}
          color={problem ? colors.danger : colors.softText}
        >
          {note}
        </LiveText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  input: { borderWidth: 2, borderRadius: 12, paddingHorizontal: 12, paddingVertical: 10 },
});
