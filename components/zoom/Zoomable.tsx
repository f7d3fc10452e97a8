// One picture fitted to its parent, to pinch, slide and double-tap, with buttons that do the same.
import { type ReactNode, useState } from "react";

import { fitInto, wholeOf } from "@/core/geometry/rects";
import type { Size } from "@/types/geometry";

import { Desk } from "./Desk";
import { Pinned } from "./Pinned";
import { MAX_ZOOM } from "./pose";
import { useZoom } from "./useZoom";
import { ZoomFrame } from "./ZoomFrame";
import { ZoomPill } from "./ZoomPill";

interface Props {
  /** Only its proportions count. */
  size: Size;
  /** Should fill its parent. */
  children: ReactNode;
}

function Fitted({ size, frame, children }: Props & { frame: Size }) {
  const [scale, setScale] = useState(1);
  const { w: width, h: height } = fitInto(size, wholeOf(frame));
  const content = { width, height };
  const zoom = useZoom({ frame, content, onMove: (pose) => setScale(pose.scale) });
  return (
    <>
      <ZoomFrame zoom={zoom}>
        <Pinned zoom={zoom} place={wholeOf(content)} sharpAt={MAX_ZOOM}>
          {children}
        </Pinned>
      </ZoomFrame>
      <ZoomPill scale={scale} onScale={zoom.scaleTo} />
    </>
  );
}

export function Zoomable(props: Props) {
  return <Desk>{(frame) => <Fitted {...props} frame={frame} />}</Desk>;
}
