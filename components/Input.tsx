// The bare text input inside every field.
import { type Ref, useContext } from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";

import { TARGET } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { TypeLimit } from "./Bar";
import { typeFor } from "./fonts";

export interface InputProps extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  ref?: Ref<TextInput>;
}

export function Input({ label, style, ...rest }: InputProps) {
  const { colors, dark } = useTheme();
  const limit = useContext(TypeLimit);
  const { fontFamily, fontSize } = typeFor(rest.value || (rest.placeholder ?? ""), 16, "regular");
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.softText}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? "dark" : "light"}
      autoComplete="off"
      maxFontSizeMultiplier={limit}
      {...rest}
      style={[styles.input, { fontFamily, fontSize, color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: TARGET, minWidth: 0, outlineWidth: 0, outlineStyle: "solid" },
});
