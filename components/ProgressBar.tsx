import { StyleSheet, View } from "react-native";

import { useTheme } from "@/hooks/useTheme";
import type { Progress } from "@/types/jobs";

export function ProgressBar({ label, done, total }: Progress & { label: string }) {
  const { colors } = useTheme();
  const percent = total > 0 ? Math.round((100 * done) / total) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 4, borderRadius: 2 } });
