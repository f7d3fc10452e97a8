// The app's own view of a document: the engine's pictures of the nearby pages, under one overlay.
import { ZoomFrame } from "@/components/zoom";
import type { Size } from "@/types/geometry";

import { Overlay } from "./Overlay";
import { PageSheet } from "./PageSheet";
import { useColumn } from "../../hooks/useColumn";
import { useTool } from "../../hooks/useTool";

export function PageList({ frame }: { frame: Size }) {
  const column = useColumn(frame);
  return (
    <ZoomFrame zoom={column.zoom} {...useTool(column)}>
      {column.mounted.map((index) => (
        <PageSheet key={index} index={index} column={column} />
      ))}
      <Overlay column={column} />
    </ZoomFrame>
  );
}
