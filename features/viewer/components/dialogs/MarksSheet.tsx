// A page's marks in words, to remove or choose one without having to touch it on the page.
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { IconButton } from "@/components/IconButton";
import { attempt, present, Sheet } from "@/components/overlay";
import { Row } from "@/components/Row";
import { Text } from "@/components/Text";
import { atSamePlace, wordsOf } from "@/core/text/lines";
import { useTheme } from "@/hooks/useTheme";
import type { Annotation } from "@/types/annotations";
import type { Page } from "@/types/library";
import type { Line } from "@/types/text";

import { usePageLines } from "../../hooks/usePageLines";
import { chooseMark, isMovable, middleOfView, showMark, type Visit } from "../../store/visit";
import { TOOL_ICONS } from "../tools/icons";

interface Props {
  visit: Visit;
  page: Page;
  onClose(): void;
}

/** Enough to tell one mark from another. */
const QUOTED_WORDS = 12;

/** A note's own words, or those that lie under a mark. */
function quote(mark: Annotation, lines: Line[]): string {
  const under = wordsOf(lines).filter(({ box }) =>
    mark.rects.some((rect) => atSamePlace(rect, box)),
  );
  const words = mark.kind === "text" ? mark.text.split(/\s+/) : under.map(({ text }) => text);
  return words.slice(0, QUOTED_WORDS).join(" ") + (words.length > QUOTED_WORDS ? "…" : "");
}

function MarkRow({ visit, page, mark, onClose }: Props & { mark: Annotation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const kind = t(mark.kind === "signature" ? "viewer.signature.name" : `viewer.tools.${mark.kind}`);
  const words = quote(mark, usePageLines(page.id).data ?? []);
  const named = { mark: words ? `${kind}, ${words}` : kind };

  function choose() {
    chooseMark(visit, mark);
    showMark(visit, mark);
    onClose();
  }

  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Row flush icon={TOOL_ICONS[mark.kind]} label={kind} hint={words || undefined} />
      </View>
      {isMovable(mark.kind) && (
        <IconButton icon="cursor-move" label={t("viewer.marks.change", named)} onPress={choose} />
      )}
      <IconButton
        icon="trash-can-outline"
        label={t("viewer.marks.remove", named)}
        color={colors.danger}
        onPress={() => attempt(() => visit.marks.make({ before: [mark], after: [] }))}
      />
    </View>
  );
}

function MarksSheet(props: Props) {
  const { t } = useTranslation();
  const { visit, page, onClose } = props;
  const marks = useStore(visit.marks.store).annotations.filter(({ pageId }) => pageId === page.id);
  return (
    <Sheet title={t("viewer.marks.onPage", { page: page.index + 1 })} onClose={onClose}>
      {marks.length === 0 && <Text soft>{t("viewer.marks.none")}</Text>}
      {marks.map((mark) => (
        <MarkRow key={mark.id} {...props} mark={mark} />
      ))}
    </Sheet>
  );
}

export function listMarks(visit: Visit): Promise<void> {
  const { page } = middleOfView(visit);
  return present((close) => <MarksSheet visit={visit} page={page} onClose={close} />);
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  words: { flex: 1 },
});
