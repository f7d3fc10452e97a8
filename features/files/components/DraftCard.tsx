// Offers to go on with a scan that was left unsaved, or cut short by a crash.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ButtonRow } from "@/components/ButtonRow";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { attempt, confirm } from "@/components/overlay";
import { Text } from "@/components/Text";
import { GUTTER, SPACE } from "@/constants/theme";
import { useDraftPages } from "@/hooks/useDraft";
import { useTheme } from "@/hooks/useTheme";
import { discardDraft } from "@/services/draft";

import { useReach } from "../hooks/useReach";

export function DraftCard() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ctx, navigation } = useReach();
  const count = useDraftPages().length;
  if (count === 0) return null;

  async function discard() {
    const agreed = await confirm({
      title: t("files.draft.discard"),
      text: t("files.draft.discardWarning", { count }),
      action: t("common.discard"),
      danger: true,
    });
    if (agreed) await discardDraft(ctx);
  }

  return (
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
          { label: t("common.discard"), onPress: () => attempt(discard) },
          { label: t("files.draft.continue"), onPress: () => navigation.navigate("Review") },
        ]}
      />
    </Card>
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
