// The new scan's pages, to put in order, mend and save.
import { useTranslation } from "react-i18next";

import { FlatHeader } from "@/components/FlatHeader";
import { Footer } from "@/components/Footer";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { attempt, toast } from "@/components/overlay";
import { PageGrid, type Tile, useDraftTile, useSheetLabels } from "@/components/pageGrid";
import { Screen } from "@/components/Screen";
import { useApp } from "@/hooks/useApp";
import { useDraftPages } from "@/hooks/useDraft";
import { orderPages, removePage, rotatePage } from "@/services/draft";
import type { DraftPage } from "@/types/draft";
import type { ScreenProps } from "@/types/routes";

import { useDiscardScan } from "../hooks/useDiscardScan";
import { useSaveScan } from "../hooks/useSaveScan";

export function ReviewScreen({ navigation }: ScreenProps<"Review">) {
  const { t } = useTranslation();
  const ctx = useApp();
  const pages = useDraftPages();
  const describe = useDraftTile();
  const { labelAt, count } = useSheetLabels(pages);

  const toFiles = () => navigation.popTo("Tabs", { screen: "Files" });
  const discard = useDiscardScan(toFiles);
  const save = useSaveScan((documents) => {
    toFiles();
    if (documents.length === 1) navigation.navigate("Viewer", { documentId: documents[0].id });
    else toast(t("scan.savedMany", { total: documents.length }));
  });

  const addMore = {
    label: t("pages.add"),
    onPress: () => navigation.popTo("Tabs", { screen: "Scan" }),
  };

  async function remove(id: string) {
    const undo = await removePage(ctx, id);
    toast(t("pages.deleted", { count: 1 }), {
      label: t("common.undo"),
      onPress: () => attempt(undo),
    });
  }

  const tileOf = (page: DraftPage, at: number): Tile => ({
    ...describe(page),
    id: page.id,
    label: labelAt(at),
    onPress: () => navigation.navigate("SmartEdit", { pageId: page.id }),
    onRotate: () => attempt(() => rotatePage(ctx, page.id)),
    onDelete: () => attempt(() => remove(page.id)),
  });

  return (
    <Screen>
      <FlatHeader
        title={t("scan.review")}
        subtitle={count}
        onBack={addMore.onPress}
        actions={<IconButton icon="close" label={t("scan.discard")} onPress={discard} />}
      />
      {pages.length === 0 ? (
        <Notice
          icon="line-scan"
          title={t("scan.noPages")}
          text={t("scan.noPagesHint")}
          buttons={[addMore]}
        />
      ) : (
        <>
          <PageGrid
            hint={t("pages.hint")}
            pages={pages}
            describe={tileOf}
            onOrder={(ids) => attempt(() => orderPages(ctx, ids))}
          />
          <Footer buttons={[addMore, { label: t("common.save"), onPress: save }]} />
        </>
      )}
    </Screen>
  );
}
