// Fills a screen that has nothing else to show, and says what to do next: the empty state, and
// with `failed` the recovery screen.
import { ScrollView, StyleSheet, View } from "react-native";

import { SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Button, type ButtonProps } from "./Button";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";

interface Props {
  icon: IconName;
  title: string;
  text: string;
  failed?: boolean;
  /** The main one first. */
  buttons?: ButtonProps[];
}

export function Notice({ icon, title, text, failed, buttons = [] }: Props) {
  const { colors } = useTheme();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      <View
        style={[styles.tile, { backgroundColor: failed ? colors.dangerTint : colors.primaryTint }]}
      >
        <Icon name={icon} size={48} color={failed ? colors.danger : colors.primary} />
      </View>
      <View role={failed ? "alert" : undefined} style={styles.column}>
        <Text role="heading" size={20} weight="bold" centred>
          {title}
        </Text>
        <Text soft centred>
          {text}
        </Text>
      </View>
      <View style={styles.column}>
        {buttons.map((button, at) => (
          <Button key={at} kind={at === 0 ? "primary" : "outline"} {...button} />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 20, padding: SPACE.lg },
  tile: { width: 88, height: 88, borderRadius: 24, alignItems: "center", justifyContent: "center" },
  column: { width: "100%", maxWidth: 300, gap: 10 },
});
