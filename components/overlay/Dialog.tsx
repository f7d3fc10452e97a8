// A question or a short form in the middle of the screen. A stray tap outside does not close it.
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SPACE } from "@/constants/theme";

import type { ButtonProps } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { Text } from "../Text";
import { Scrim } from "./Scrim";
import { Bar } from "../Bar";

interface Props {
  title: string;
  text?: string;
  /** The main one last. */
  buttons: ButtonProps[];
  onClose(): void;
  children?: ReactNode;
}

export function Dialog({ title, text, buttons, onClose, children }: Props) {
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  return (
    <Scrim
      firm
      label={title}
      onClose={onClose}
      place={[styles.place, { paddingBottom }]}
      panel={styles.panel}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <Text role="heading" size={18} weight="bold">
          {title}
        </Text>
        {text !== undefined && <Text soft>{text}</Text>}
        {children}
      </ScrollView>
      <Bar style={styles.buttons}>
        <ButtonRow buttons={buttons} />
      </Bar>
    </Scrim>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: "center", justifyContent: "center", paddingHorizontal: SPACE.md },
  panel: { width: "100%", maxWidth: 400, borderRadius: 16 },
  body: { gap: 12, padding: 20, paddingBottom: SPACE.sm },
  buttons: { padding: 20, paddingTop: 12 },
});
