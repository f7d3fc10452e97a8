// Draws the overlay's layers above the app, and hides all but the top one from screen readers.
import type { ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Dialog } from "./Dialog";
import { useOverlay } from "./store";
import { Toast } from "./Toast";

/** Takes the place of a layer that crashed, which would otherwise take the whole app with it. */
function Crashed({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t("shell.crashed")}
      text={t("shell.crashedHint")}
      onClose={onClose}
      buttons={[{ label: t("common.close"), onPress: onClose }]}
    />
  );
}

export function OverlayHost({ children }: { children: ReactNode }) {
  const { layers, toast } = useOverlay();
  return (
    <View style={styles.fill}>
      <View aria-hidden={layers.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {layers.map(({ id, content, close }, at) => (
        <View
          key={id}
          aria-hidden={at < layers.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <ErrorBoundary fallback={<Crashed onClose={close} />}>{content}</ErrorBoundary>
        </View>
      ))}
      {toast && <Toast key={toast.id} text={toast.text} action={toast.action} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
