import { useTranslation } from "react-i18next";
import { StyleSheet, View, type ViewProps } from "react-native";

import { SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Input, type InputProps } from "./Input";

export function SearchField({
  style,
  ...input
}: Omit<InputProps, "style"> & Pick<ViewProps, "style">) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.card }, style]}>
      <Icon name="magnify" size={20} color={colors.primary} />
      <Input
        role="searchbox"
        placeholder={input.label}
        returnKeyType="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...input}
        style={styles.input}
      />
      {input.value !== "" && (
        <IconButton
          icon="close-circle"
          label={t("common.clear")}
          color={colors.softText}
          onPress={() => input.onChangeText("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    paddingLeft: 12,
    borderRadius: 14,
  },
  input: { flex: 1 },
});
