// Covers the app while it is locked. The screens stay mounted, so nothing typed or drawn is lost.
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import type { Gate } from "@/services/lock";

import { LockScreen } from "./LockScreen";

export function LockGate({ gate, children }: { gate: Gate; children: ReactNode }) {
  const { locked, arrivals } = useStore(gate);
  return (
    <>
      <View aria-hidden={locked} collapsable={false} style={[styles.app, locked && styles.hidden]}>
        {children}
      </View>
      {locked && <LockScreen key={arrivals} gate={gate} />}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: "none" },
});
