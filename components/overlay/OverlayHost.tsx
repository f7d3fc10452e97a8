// Draws the overlay's layers above the app, and hides all but the top one from screen readers.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useOverlay } from "./store";
import { Toast } from "./Toast";

export function OverlayHost({ children }: { children: ReactNode }) {
  const { layers, toast } = useOverlay();
  return (
    <View style={styles.fill}>
      <View aria-hidden={layers.length > 0} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {layers.map(({ id, content }, at) => (
        <View
          key={id}
          aria-hidden={at < layers.length - 1}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          {content}
        </View>
      ))}
      {toast && <Toast key={toast.id} text={toast.text} action={toast.action} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
