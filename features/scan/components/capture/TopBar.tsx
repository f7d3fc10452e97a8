// The dark bar above the camera: the way out, what is being scanned, and the torch.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/components/IconButton";
import { FIXED, SPACE } from "@/constants/theme";
import { ThemeContext, themeFor, useTheme } from "@/hooks/useTheme";

interface Props {
  torch: boolean;
  onTorch(on: boolean): void;
  onClose(): void;
  children: ReactNode;
}

export function TopBar({ torch, onTorch, onClose, children }: Props) {
  const { t } = useTranslation();
  const night = themeFor(true, useTheme().reduceMotion);
  const paddingTop = useSafeAreaInsets().top + SPACE.xs;
  return (
    <View style={[styles.bar, { paddingTop }]}>
      <IconButton glass icon="close" label={t("common.close")} onPress={onClose} />
      <View style={styles.middle}>
        <ThemeContext value={night}>{children}</ThemeContext>
      </View>
      <IconButton
        glass
        role="switch"
        aria-checked={torch}
        icon={torch ? "flashlight" : "flashlight-off"}
        label={t("scan.torch")}
        onPress={() => onTorch(!torch)}
        style={torch && styles.lit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  middle: { flex: 1, maxWidth: 260 },
  lit: { backgroundColor: FIXED.barActive },
});
