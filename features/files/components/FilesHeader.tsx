// The top of Files. Until there is a document, it has nothing to search or lay out.
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { HeaderCard } from "@/components/HeaderCard";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { attempt } from "@/components/overlay";
import { SearchField } from "@/components/SearchField";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { FIXED, SPACE } from "@/constants/theme";
import { useApp } from "@/hooks/useApp";
import { useSetting } from "@/hooks/useSetting";
import { changeSettings } from "@/services/settings";

import { useImport } from "../hooks/useImport";
import { browse, useBrowsing } from "../store/browsing";

export function FilesHeader({ bare }: { bare: boolean }) {
  const { t } = useTranslation();
  const ctx = useApp();
  const importPdfs = useImport();
  const query = useBrowsing((browsing) => browsing.query);
  const layout = useSetting("layout") === "list" ? "grid" : "list";

  if (bare) return <HeaderCard title={t("common.appName")} subtitle={t("files.promise")} />;
  const actions = (
    <>
      <IconButton
        glass
        icon={layout === "grid" ? "view-grid-outline" : "view-agenda-outline"}
        label={t(`files.showAs.${layout}`)}
        onPress={() => attempt(() => changeSettings(ctx, { layout }))}
      />
      <Touchable onPress={importPdfs} style={styles.import}>
        <Icon name="plus" size={20} color={FIXED.barActive} />
        <Text size={14} weight="semibold" color={FIXED.barActive}>
          {t("import.action")}
        </Text>
      </Touchable>
    </>
  );
  return (
    <HeaderCard title={t("common.appName")} actions={actions}>
      <SearchField
        label={t("files.search.label")}
        value={query}
        onChangeText={(typed) => browse(ctx, { query: typed })}
      />
    </HeaderCard>
  );
}

const styles = StyleSheet.create({
  import: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingLeft: SPACE.sm,
    paddingRight: 12,
    borderRadius: 12,
    backgroundColor: FIXED.white,
  },
});
