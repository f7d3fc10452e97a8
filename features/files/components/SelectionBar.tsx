// What can be done to the ticked documents, within reach of the thumb.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Bar } from "@/components/Bar";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { LiveText } from "@/components/LiveText";
import { attempt } from "@/components/overlay";
import { GUTTER, SHADOWS, SPACE } from "@/constants/theme";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { useSetting } from "@/hooks/useSetting";
import { useTheme } from "@/hooks/useTheme";
import { listDocuments } from "@/services/catalogue";

import { ActionTiles } from "./ActionTiles";
import { selectionActions } from "../actions/menu";
import type { Listed } from "../hooks/useLibraryView";
import { useReach } from "../hooks/useReach";
import { browse, endSelection, useBrowsing } from "../store/browsing";

export function SelectionBar({ view }: { view: Listed }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reach = useReach();
  const { ctx } = reach;
  const alone = useOneAtATime();
  const sortBy = useSetting("sortBy");
  const selected = useBrowsing((browsing) => browsing.selected);
  if (selected.length === 0) return null;

  async function selectAll() {
    const all =
      view.phase === "shelf"
        ? await listDocuments(ctx.db, { shelf: view.shelf, sortBy })
        : view.items.map(({ document }) => document);
    browse(ctx, { selected: [...new Set([...selected, ...all.map(({ id }) => id)])] });
  }

  return (
    <Bar>
      <Card style={[styles.bar, { borderColor: colors.outline }]}>
        <View style={styles.top}>
          <IconButton
            icon="close"
            label={t("files.endSelection")}
            onPress={() => endSelection(ctx)}
          />
          <LiveText weight="bold" style={styles.count}>
            {t("files.selected", { documents: selected.length })}
          </LiveText>
          <Button kind="plain" label={t("common.selectAll")} onPress={() => attempt(selectAll)} />
        </View>
        <ActionTiles
          actions={selectionActions(reach, selected)}
          onChoose={(action) => alone(() => attempt(async () => action.onPress()))}
        />
      </Card>
    </Bar>
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: GUTTER,
    marginBottom: SPACE.sm,
    padding: SPACE.sm,
    paddingTop: 0,
    borderRadius: 18,
    borderWidth: 1,
    boxShadow: SHADOWS.large,
  },
  top: { flexDirection: "row", alignItems: "center" },
  count: { flex: 1 },
});
