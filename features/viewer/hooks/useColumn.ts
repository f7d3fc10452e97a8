// Lays the pages out in a zoom frame, follows its movement, and does what the visit asks of it.
import { useEffect, useEffectEvent, useMemo, useRef, useState } from "react";
import { shallow } from "zustand/shallow";

import { confine, type Pose, poseWith, useZoom, viewOf } from "@/components/zoom";
import { SPACE, TARGET } from "@/constants/theme";
import { grow, middleOf } from "@/core/geometry/boxes";
import {
  leadingPage,
  PAGE_GAP,
  pagesIn,
  partInView,
  rectInColumn,
  type Slot,
  stackPages,
} from "@/core/geometry/column";
import { overlapShare } from "@/core/geometry/rects";
import type { Size } from "@/types/geometry";

import { useVisit, useVisitState } from "./useVisit";
import type { Spot } from "../store/visit";

/** Lets the foot of the last page scroll clear of the page pill. */
const FOOT = TARGET + SPACE.md;

/** The view has come to rest when it has not moved for this long. */
const REST_MS = 120;

/** A page goes to the top. A place on it goes a little above the middle, unless it is in sight. */
function poseFor({ page, rect }: Spot, slots: Slot[], now: Pose, frame: Size): Pose {
  if (!rect) return { ...now, y: (PAGE_GAP - slots[page].y) * now.scale };
  const place = rectInColumn(slots[page], rect);
  if (overlapShare(place, viewOf(now, { ...frame, height: frame.height - FOOT })) > 0.99)
    return now;
  return poseWith(middleOf(place), { x: frame.width / 2, y: frame.height * 0.4 }, now.scale);
}

export function useColumn(frame: Size) {
  const { pages, state } = useVisit();
  const slots = useMemo(() => stackPages(pages, frame.width), [pages, frame.width]);
  const last = slots[slots.length - 1];
  const content = { width: frame.width, height: Math.max(frame.height, last.y + last.h + FOOT) };

  const [resting, setResting] = useState(() => {
    const { page, zoom } = state.getState();
    const topMiddle = { x: frame.width / 2, y: 0 };
    const centred = poseWith(topMiddle, topMiddle, zoom);
    return confine(poseFor({ page }, slots, centred, frame), { frame, content });
  });
  /** The only pages that have views and pictures, which is what keeps memory flat. */
  const [mounted, setMounted] = useState(() => pagesIn(slots, viewOf(resting, frame)));
  const asked = useRef<{ spot: Spot; pose: Pose }>({
    spot: { page: state.getState().page },
    pose: resting,
  });
  const restTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function follow(pose: Pose) {
    const view = viewOf(pose, frame);
    const page = leadingPage(slots, view, asked.current.spot.page);
    state.setState({ page, zoom: pose.scale, inView: partInView(slots[page], view) });

    const [shown, near] = [pagesIn(slots, view), pagesIn(slots, grow(view, view.h))];
    const mount = (atRest: boolean) =>
      setMounted((old) => {
        // After a jump, the engine draws what is on screen before any of its neighbours.
        const next = atRest || old.includes(page) ? near : shown;
        return shallow(old, next) ? old : next;
      });
    mount(false);
    clearTimeout(restTimer.current);
    restTimer.current = setTimeout(() => {
      mount(true);
      // A phone reports a fresh copy of the pose after each render.
      setResting((old) => (shallow(old, pose) ? old : pose));
    }, REST_MS);
  }

  const zoom = useZoom({ frame, content, start: resting, onMove: follow });

  const request = useVisitState("request");
  const serve = useEffectEvent((wanted: NonNullable<typeof request>) => {
    if ("zoom" in wanted) return zoom.scaleTo(wanted.zoom);
    const pose = confine(poseFor(wanted, slots, zoom.pose.get(), frame), zoom.stage);
    asked.current = { spot: wanted, pose };
    zoom.pose.set(pose);
  });
  useEffect(() => {
    if (!request) return;
    state.setState({ request: null });
    serve(request);
  }, [request, state]);

  // Until the user moves on, the place stays in sight when a bar or the keyboard takes its room.
  useEffect(() => {
    const { spot, pose } = asked.current;
    if (spot.rect && shallow(pose, zoom.pose.get())) serve(spot);
  }, [frame.height, zoom.pose]);

  useEffect(() => () => clearTimeout(restTimer.current), []);

  return { slots, zoom, mounted, resting: { view: viewOf(resting, frame), scale: resting.scale } };
}

export type Column = ReturnType<typeof useColumn>;
