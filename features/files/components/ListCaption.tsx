// The line above the documents: how many there are, and the choice of their order.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { IconButton } from "@/components/IconButton";
import { LiveText } from "@/components/LiveText";
import { attempt, choose } from "@/components/overlay";
import { MIN_QUERY_LENGTH } from "@/constants/limits";
import { SPACE, TARGET } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { useSetting } from "@/hooks/useSetting";
import { useTheme } from "@/hooks/useTheme";
import { canSearch } from "@/services/search";
import { changeSettings } from "@/services/settings";

import { showFolderMenu } from "../actions/folders";
import type { Listed } from "../hooks/useLibraryView";
import { useShelves } from "../hooks/useShelves";
import { useBrowsing } from "../store/browsing";

const ORDERS = [
  { value: "date", icon: "calendar-blank-outline" },
  { value: "name", icon: "sort-alphabetical-variant" },
] as const;

function ShelfTools() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const ctx = useApp();
  const { folder } = useShelves();
  const sortBy = useSetting("sortBy");

  async function chooseOrder() {
    const options = ORDERS.map((order) => ({ ...order, label: t(`common.${order.value}`) }));
    const chosen = await choose(t("files.sortBy"), options, sortBy);
    if (chosen) await changeSettings(ctx, { sortBy: chosen });
  }

  return (
    <>
      <Chip
        role="button"
        icon="swap-vertical"
        label={t(`files.sortedBy.${sortBy}`)}
        onPress={() => attempt(chooseOrder)}
      />
      {folder && (
        <IconButton
          icon="folder-edit-outline"
          label={t("files.menuOf", { name: folder.name })}
          color={colors.primary}
          onPress={() => showFolderMenu(ctx, folder)}
        />
      )}
    </>
  );
}

export function ListCaption({ view }: { view: Listed }) {
  const { t } = useTranslation();
  const tooShort = useBrowsing(({ query }) => query.trim() !== "" && !canSearch(query));
  const { total, items } = view;

  function words() {
    if (tooShort) return t("common.tooShort", { least: MIN_QUERY_LENGTH });
    if (view.phase === "shelf") return t("common.documents", { count: total });
    const found =
      total > items.length
        ? t("files.search.best", { shown: items.length, total })
        : t("files.search.found", { count: total });
    return view.unread ? `${found} • ${t("files.search.unread")}` : found;
  }

  return (
    <View style={styles.line}>
      <LiveText size={13} weight="semibold" soft style={styles.words}>
        {words()}
      </LiveText>
      {view.phase === "shelf" && <ShelfTools />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TARGET, flexDirection: "row", alignItems: "center", paddingRight: SPACE.xs },
  words: { flex: 1, paddingHorizontal: SPACE.sm },
});
