// Asks once by itself, and again at each tap.
import { useMutation } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Gradient } from "@/components/Gradient";
import { Icon } from "@/components/Icon";
import { LiveText } from "@/components/LiveText";
import { Text } from "@/components/Text";
import { FIXED, SPACE } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { useBackButton } from "@/hooks/useBackButton";
import { useTheme } from "@/hooks/useTheme";
import { type Gate, unlock } from "@/services/lock";

export function LockScreen({ gate }: { gate: Gate }) {
  const ctx = useApp();
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const {
    mutate: ask,
    isPending,
    isError,
    data,
  } = useMutation({ mutationFn: () => unlock(ctx, gate), networkMode: "always", gcTime: 0 });
  const refused = isError || data === false;

  // Otherwise it would close a dialog or stop a job in the hidden app.
  useBackButton(true, () => {});
  useEffect(() => {
    Keyboard.dismiss();
    if (ctx.device.system.inForeground()) ask();
  }, [ctx, ask]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.screen, { backgroundColor: colors.page }]}>
      <StatusBar style={dark ? "light" : "dark"} />
      <Gradient style={styles.tile}>
        <Icon name="lock-outline" size={32} color={FIXED.white} />
      </Gradient>
      <Text role="heading" size={24} weight="bold" centred>
        {t("lock.title")}
      </Text>
      <LiveText centred color={refused ? colors.danger : colors.softText}>
        {t(refused ? "lock.refused" : "lock.hint")}
      </LiveText>
      <Button
        icon="fingerprint"
        label={t("lock.unlock")}
        disabled={isPending}
        onPress={ask}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { alignItems: "center", justifyContent: "center", gap: 12, padding: SPACE.xl },
  tile: { width: 64, height: 64, alignItems: "center", justifyContent: "center", borderRadius: 20 },
  button: { width: "100%", maxWidth: 300, marginTop: SPACE.md },
});
