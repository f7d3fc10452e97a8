// Offers to go on with pages that were scanned, for a new document or a saved one, and left unsaved.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { Bar } from "@/components/Bar";
import { ButtonRow } from "@/components/ButtonRow";
import { Card } from "@/components/Card";
import { askToDiscardScan } from "@/components/dialogs";
import { Icon } from "@/components/Icon";
import { attempt } from "@/components/overlay";
import { Text } from "@/components/Text";
import { GUTTER, SPACE } from "@/constants/theme";
import { useDraftPages } from "@/hooks/useDraft";
import { useTheme } from "@/hooks/useTheme";
import { draftStore } from "@/services/draft";

import { useReach } from "../hooks/useReach";

export function DraftCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ctx, navigation } = useReach();
  const documentId = useStore(draftStore(ctx), ({ pages }) => pages[0]?.documentId ?? null);
  const count = useDraftPages(documentId).length;
  if (count === 0) return null;

  function goOn() {
    if (documentId) navigation.navigate("ManagePages", { documentId });
    else navigation.navigate("Review");
  }

  return (
    <Bar>
      <Card style={[styles.card, { borderColor: colors.primary }]}>
        <View style={styles.row}>
          <View style={[styles.tile, { backgroundColor: colors.primaryTint }]}>
            <Icon name="line-scan" color={colors.primary} />
          </View>
          <View accessible style={styles.words}>
            <Text weight="semibold">{t("files.draft.title")}</Text>
            <Text size={13} soft>
              {t("files.draft.waiting", { count })}
            </Text>
          </View>
        </View>
        <ButtonRow
          buttons={[
            {
              label: t("common.discard"),
              onPress: () => attempt(() => askToDiscardScan(ctx, documentId)),
            },
            { label: t("files.draft.continue"), onPress: goOn },
          ]}
        />
      </Card>
    </Bar>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    marginHorizontal: GUTTER,
    marginVertical: SPACE.xs,
    padding: 12,
    borderWidth: 1,
  },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  tile: { width: 44, height: 44, alignItems: "center", justifyContent: "center", borderRadius: 12 },
  words: { flex: 1 },
});
