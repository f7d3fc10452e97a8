// The pages, in the phone's reader or in the app's own list above it, and what floats over them.
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Desk } from "@/components/zoom";
import { useTheme } from "@/hooks/useTheme";

import { PageList } from "./PageList";
import { PhoneReader } from "./PhoneReader";
import { useVisitState } from "../../hooks/useVisit";

export function PageArea({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const listed = useVisitState("listed");
  const [beganInReader] = useState(!listed);
  return (
    <View style={{ flex: 1, backgroundColor: colors.desk }}>
      {beganInReader && <PhoneReader covered={listed} />}
      {listed && (
        <View style={StyleSheet.absoluteFill}>
          <Desk>{(frame) => <PageList key={frame.width} frame={frame} />}</Desk>
        </View>
      )}
      {children}
    </View>
  );
}
