// All that the library knows about a document, under its first page and its main actions.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { type MenuItem, Sheet } from "@/components/overlay";
import { Text } from "@/components/Text";
import { SPACE } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useStored } from "@/hooks/useStored";
import { useTheme } from "@/hooks/useTheme";
import type { Document } from "@/types/library";

import { ActionTiles } from "./ActionTiles";
import { Thumbnail } from "./Thumbnail";
import { useShelves } from "../hooks/useShelves";

interface Props {
  document: Document;
  actions: MenuItem[];
  onClose(chosen?: MenuItem): void;
}

function useFacts(document: Document): [label: string, value: string][] {
  const { t } = useTranslation();
  const format = useFormat();
  const folder = useShelves().folders.find(({ id }) => id === document.folderId);
  const { data: pdfBytes } = useStored({
    key: ["fileSize", document.filePath],
    tables: [],
    read: ({ files }) => files.size(document.filePath),
  });
  const moment = (date: string) => `${format.date(date)}\n${format.time(date)}`;
  const { ocrState, ocrLanguages } = document;
  const languages = ocrLanguages.map((language) => t(`languages.${language}`)).join(", ");
  return [
    [t("common.date"), moment(document.docDate)],
    [t("files.details.changed"), moment(document.updatedAt)],
    [t("files.details.pdfSize"), pdfBytes ? format.bytes(pdfBytes) : "–"],
    [t("files.details.storage"), format.bytes(document.sizeBytes)],
    [t("files.details.folder"), folder?.name ?? t("files.folder.none")],
    [t("files.ocr.done"), ocrState === "done" ? languages : t(`files.ocr.${ocrState}`)],
  ];
}

export function DetailsSheet({ document, actions, onClose }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const facts = useFacts(document);
  const summary = [
    t(`files.details.${document.source}`),
    t("common.pages", { count: document.pageCount }),
    ...(document.signed ? [t("files.details.signed")] : []),
  ];
  const ground = { backgroundColor: colors.page, borderColor: colors.border };
  return (
    <Sheet title={t("files.details.title")} onClose={onClose}>
      <View style={[styles.hero, ground]}>
        <Thumbnail path={document.thumbPath} style={styles.page} />
        <View style={styles.words}>
          <Text size={18} weight="bold" selectable>
            {document.name}
          </Text>
          <Text size={13} soft>
            {summary.join(" • ")}
          </Text>
        </View>
      </View>
      <ActionTiles actions={actions} onChoose={onClose} />
      <View style={[styles.facts, ground]}>
        {facts.map(([label, value]) => (
          <View key={label} accessible style={styles.fact}>
            <Text size={13} weight="semibold" soft>
              {label}
            </Text>
            <Text>{value}</Text>
          </View>
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    padding: SPACE.md,
    borderRadius: 20,
    borderWidth: 1,
  },
  page: { width: 85, height: 120, borderRadius: 8, borderWidth: 1 },
  words: { flex: 1, gap: SPACE.xs },
  facts: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: SPACE.sm,
    borderRadius: 16,
    borderWidth: 1,
  },
  fact: { width: "50%", gap: 2, padding: SPACE.sm },
});
