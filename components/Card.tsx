// The soft surface that rows and facts sit on.
import { StyleSheet, View, type ViewProps } from "react-native";

import { SHADOWS } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export function Card({ style, ...rest }: ViewProps) {
  const { colors } = useTheme();
  return <View {...rest} style={[styles.card, { backgroundColor: colors.card }, style]} />;
}

const styles = StyleSheet.create({ card: { borderRadius: 14, boxShadow: SHADOWS.small } });
