// An icon to tap, named for screen readers.
import { StyleSheet } from "react-native";

import { FIXED } from "@/constants/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

interface Props extends Omit<TouchableProps, "onPress"> {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: string;
  /** White on a pale tile, for the header card and dark bars. */
  glass?: boolean;
}

export function IconButton({ icon, label, color, glass, style, onPress, ...rest }: Props) {
  return (
    <Touchable
      aria-label={label}
      {...rest}
      onPress={() => onPress()}
      style={[styles.button, glass && styles.glass, style]}
    >
      <Icon name={icon} color={color ?? (glass ? FIXED.white : undefined)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", borderRadius: 12 },
  glass: { backgroundColor: FIXED.glass },
});
