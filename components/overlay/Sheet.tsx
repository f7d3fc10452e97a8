// A panel of choices that rises from the bottom edge.
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { COLUMN, SPACE } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import type { ButtonProps } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { IconButton } from "../IconButton";
import { Text } from "../Text";
import { Scrim } from "./Scrim";
import { Bar } from "../Bar";

interface Props {
  title: string;
  /** They stay in view while the content scrolls. */
  buttons?: ButtonProps[];
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ title, buttons, onClose, children }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Scrim
      label={title}
      onClose={onClose}
      place={styles.place}
      panel={[styles.panel, { paddingBottom }]}
    >
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
      <Bar style={styles.header}>
        <Text role="heading" size={20} weight="bold" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </Bar>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      {buttons && (
        <Bar style={[styles.body, styles.buttons]}>
          <ButtonRow buttons={buttons} />
        </Bar>
      )}
    </Scrim>
  );
}

const styles = StyleSheet.create({
  place: { alignItems: "center", justifyContent: "flex-end" },
  panel: { width: "100%", maxWidth: COLUMN, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  handle: { alignSelf: "center", width: 40, height: 4, marginTop: 10, borderRadius: 2 },
  header: { flexDirection: "row", alignItems: "center", padding: SPACE.sm, paddingLeft: 20 },
  title: { flex: 1 },
  body: { gap: 10, paddingHorizontal: 20, paddingBottom: SPACE.md },
  buttons: { paddingTop: SPACE.sm },
});
