// The whole app, on whichever device an entry point hands in.
import { I18nextProvider } from "react-i18next";
import { StyleSheet, useColorScheme, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";

import { Notice } from "@/components/Notice";
import { OverlayHost } from "@/components/overlay";
import { Spinner } from "@/components/Spinner";
import { LockGate } from "@/features/lock";
import { ThemeContext, themeFor } from "@/hooks/useTheme";
import type { Context } from "@/services/context";
import { i18n, sayError } from "@/services/language";
import type { Device } from "@/types/device";

import { Navigation } from "./Navigation";
import { Providers } from "./Providers";
import { useStartUp } from "./useStartUp";

interface Props {
  device: Device;
  /** Called once there is something to show: with the running app, or null if it cannot start. */
  onSettled?(ctx: Context | null): void;
}

export function App({ device, onSettled }: Props) {
  const start = useStartUp(device, onSettled);
  // Until the settings are read, the phone's own theme stands in.
  const theme = themeFor(useColorScheme() === "dark", false);
  const EngineView = device.engine.View;
  return (
    <GestureHandlerRootView style={[styles.fill, { backgroundColor: theme.colors.page }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <ThemeContext value={theme}>
            {start.phase === "starting" && <Spinner />}
            {start.phase === "failed" && (
              <Notice
                failed
                icon="database-alert-outline"
                title={i18n.t("shell.cannotStart")}
                text={sayError(start.error)}
                buttons={[{ label: i18n.t("common.retry"), onPress: start.retry }]}
              />
            )}
            {start.phase === "running" && (
              <Providers ctx={start.ctx}>
                <LockGate gate={start.gate}>
                  <OverlayHost>
                    <Navigation />
                  </OverlayHost>
                </LockGate>
              </Providers>
            )}
          </ThemeContext>
        </I18nextProvider>
      </SafeAreaProvider>
      {EngineView && (
        <View aria-hidden style={styles.unseen}>
          <EngineView />
        </View>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  unseen: { position: "absolute", width: 1, height: 1, opacity: 0, pointerEvents: "none" },
});
