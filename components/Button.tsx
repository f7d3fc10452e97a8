// A labelled button. A screen has at most one primary.
import { StyleSheet } from "react-native";

import { FIXED, SHADOWS, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Gradient } from "./Gradient";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

export interface ButtonProps extends Pick<TouchableProps, "disabled" | "style" | "aria-label"> {
  label: string;
  onPress(): void;
  icon?: IconName;
  kind?: "primary" | "outline" | "danger" | "plain";
}

export function Button({ label, icon, kind = "primary", style, onPress, ...rest }: ButtonProps) {
  const { colors } = useTheme();
  const { color, ...frame } = {
    primary: { color: FIXED.white, backgroundColor: FIXED.barActive, boxShadow: SHADOWS.action },
    outline: { color: colors.text, borderWidth: 1, borderColor: colors.outline },
    danger: { color: colors.danger, backgroundColor: colors.dangerTint },
    plain: { color: colors.primary },
  }[kind];
  return (
    <Touchable
      // Otherwise Android dims the ground, the gradient and the label each by itself.
      needsOffscreenAlphaCompositing
      {...rest}
      onPress={() => onPress()}
      style={[styles.button, frame, style]}
    >
      {kind === "primary" && <Gradient style={[StyleSheet.absoluteFill, styles.fill]} />}
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text weight="semibold" color={color} centred style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    borderRadius: 12,
    paddingVertical: SPACE.sm,
    paddingHorizontal: 14,
  },
  fill: { borderRadius: 12 },
  label: { flexShrink: 1 },
});
