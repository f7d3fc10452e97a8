// Hands the zoom frame's taps and drags to the tool that is on.
import { useRef } from "react";

import { attempt } from "@/components/overlay";
import type { Drag, ZoomTool } from "@/components/zoom";
import { grow } from "@/core/geometry/boxes";
import { pageAt, pointOnPage, rectInColumn } from "@/core/geometry/column";
import type { Point } from "@/types/geometry";

import type { Column } from "./useColumn";
import { useMarks, useVisit, useVisitState } from "./useVisit";
import { addNote, editNote } from "../components/dialogs/NoteDialog";
import { signAt } from "../components/dialogs/SignatureSheet";
import { beginStroke, handleOf, movableAt, REACH, type Stroke, type Touch } from "../store/strokes";
import { chooseMark, isMovable, type Visit } from "../store/visit";

async function tap(visit: Visit, touch: Touch): Promise<void> {
  const { mode, chosenId } = visit.state.getState();
  if (mode === "search") return;
  if (mode && !isMovable(mode)) {
    const stroke = await beginStroke(visit, mode, touch);
    return visit.marks.make(stroke(touch.at));
  }
  // A short reach, so that the next field of a form can take a note of its own.
  const mark = movableAt(visit, touch, REACH.word);
  if (mark?.id === chosenId && mark.kind === "text") return editNote(visit, touch.page, mark);
  if (mark) return chooseMark(visit, mark);
  // A tap beside the chosen mark only lets go of it.
  const holding = visit.marks.store.getState().annotations.some(({ id }) => id === chosenId);
  if (holding) return visit.state.setState({ chosenId: null });
  if (mode) await (mode === "text" ? addNote : signAt)(visit, touch);
}

export function useTool({ slots, mounted, resting }: Column): ZoomTool {
  const visit = useVisit();
  const mode = useVisitState("mode");
  const annotations = useMarks("annotations");
  /** A stroke may have to read its page's words first; its moves wait in line behind that. */
  const stroke = useRef<Promise<Stroke | undefined>>(undefined);
  const tool = mode === "search" ? null : mode;

  function touchAt(point: Point): Touch {
    const index = pageAt(slots, point.y);
    const dp = 1 / (slots[index].scale * visit.state.getState().zoom);
    return { page: visit.pages[index], at: pointOnPage(slots[index], point), dp };
  }

  async function drag({ phase, from, to }: Drag) {
    const touch = touchAt(from);
    if (phase === "start" && tool) stroke.current = attempt(() => beginStroke(visit, tool, touch));
    const change = (await stroke.current)?.(pointOnPage(slots[touch.page.index], to));
    const over = phase === "end" || phase === "cancel";
    visit.state.setState({ draft: over ? null : (change ?? null) });
    if (phase === "end" && change) await attempt(() => visit.marks.make(change));
  }

  /** With Text or Sign on, one finger still scrolls, except where it lands on something to move. */
  const movableAreas = () =>
    mounted.flatMap((index) => {
      const dp = 1 / (slots[index].scale * resting.scale);
      return annotations
        .filter(({ pageId, kind }) => pageId === visit.pages[index].id && isMovable(kind))
        .flatMap(({ rects: [rect] }) => [grow(rect, REACH.grab * dp), handleOf(rect, dp)])
        .map((area) => rectInColumn(slots[index], area));
    });

  return {
    onTap: (point) => void attempt(() => tap(visit, touchAt(point))),
    onDrag: tool ? (event) => void drag(event) : undefined,
    dragAreas: isMovable(tool) ? movableAreas() : undefined,
  };
}
