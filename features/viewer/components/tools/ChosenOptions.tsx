// Buttons for the chosen note or signature, which do all that dragging it can.
import { useTranslation } from "react-i18next";

import { WAYS } from "@/constants/ways";
import { resizeMark, shiftMark } from "@/core/annotations";
import type { Annotation } from "@/types/annotations";
import type { Page } from "@/types/library";

import { type BarAction, BarButtons, OptionsBar } from "./OptionsBar";
import { useVisit } from "../../hooks/useVisit";
import { setMode, showMark } from "../../store/visit";
import { editNote } from "../dialogs/NoteDialog";

/** A press moves the mark by this share of the width in view, so zooming in makes it finer. */
const NUDGE = 1 / 50;

/** The least that changes the smallest letters by a whole point. */
const GROWTH = 1.125;

export function ChosenOptions({ mark, page }: { mark: Annotation; page: Page }) {
  const { t } = useTranslation();
  const visit = useVisit();

  function become(changed: Annotation) {
    showMark(visit, changed);
    return visit.marks.make({ before: [mark], after: [changed] });
  }

  const moves = WAYS.map(({ way, x, y }): BarAction => ({
    icon: `arrow-${way}`,
    label: t(`common.nudge.${way}`),
    onPress() {
      const step = (page.width * NUDGE) / visit.state.getState().zoom;
      return become(shiftMark(mark, { x: x * step, y: y * step }, page));
    },
  }));
  const resize = (factor: number) => () => become(resizeMark(mark, factor, page));
  const sizes: BarAction[] = [
    { icon: "arrow-collapse", label: t("viewer.chosen.smaller"), onPress: resize(1 / GROWTH) },
    { icon: "arrow-expand", label: t("viewer.chosen.larger"), onPress: resize(GROWTH) },
  ];
  const edits: BarAction[] =
    mark.kind === "text"
      ? [
          {
            icon: "pencil-outline",
            label: t("viewer.note.edit"),
            onPress: () => editNote(visit, page, mark),
          },
        ]
      : [];
  const endings: BarAction[] = [
    {
      icon: "trash-can-outline",
      label: t("common.delete"),
      onPress: () => visit.marks.make({ before: [mark], after: [] }),
    },
    { icon: "check", label: t("common.done"), onPress: () => setMode(visit, null) },
  ];

  return (
    <OptionsBar hint={t("viewer.chosen.hint")} actions={[...edits, ...endings]}>
      <BarButtons actions={moves} />
      <BarButtons actions={sizes} />
    </OptionsBar>
  );
}
