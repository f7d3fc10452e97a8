// Highlights or underlines whole lines from a list, for those who cannot drag.
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { attempt, present, Sheet } from "@/components/overlay";
import { SwitchRow } from "@/components/Row";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { wholeLine } from "@/core/annotations";
import { atSamePlace, spell } from "@/core/text/lines";
import type { LineMark } from "@/types/annotations";
import type { Page } from "@/types/library";
import type { Line } from "@/types/text";

import { usePageLines } from "../../hooks/usePageLines";
import { adding, lineMark } from "../../store/strokes";
import { middleOfView, type Visit } from "../../store/visit";

interface Props {
  visit: Visit;
  page: Page;
  kind: LineMark["kind"];
}

function LineSwitch({ visit, page, kind, line }: Props & { line: Line }) {
  const place = wholeLine(line);
  const marked = useStore(visit.marks.store).annotations.filter(
    (mark) =>
      mark.pageId === page.id &&
      mark.kind === kind &&
      mark.rects.some((rect) => atSamePlace(rect, place.rects[0])),
  );
  const change = (on: boolean) =>
    on ? adding(visit, page, lineMark(visit, kind, place)) : { before: marked, after: [] };
  return (
    <SwitchRow
      flush
      label={spell(line.words)}
      on={marked.length > 0}
      onChange={(on) => attempt(() => visit.marks.make(change(on)))}
    />
  );
}

function LinesSheet({ onClose, ...props }: Props & { onClose(): void }) {
  const { t } = useTranslation();
  const { data: lines = [], isPending } = usePageLines(props.page.id);
  return (
    <Sheet title={t("viewer.lines.choose")} onClose={onClose}>
      {isPending && <Spinner small />}
      {!isPending && lines.length === 0 && <Text soft>{t("viewer.lines.none")}</Text>}
      {lines.map((line, at) => (
        <LineSwitch key={at} {...props} line={line} />
      ))}
    </Sheet>
  );
}

export function chooseLines(visit: Visit, kind: LineMark["kind"]): Promise<void> {
  const { page } = middleOfView(visit);
  return present((close) => <LinesSheet visit={visit} page={page} kind={kind} onClose={close} />);
}
