// One mark in Skia, from the shapes that the export draws too. React's contexts do not reach into
// a canvas, so the engine comes as a prop.
import { Group, type PaintProps, Path, Skia } from "@shopify/react-native-skia";
import { useEffect, useMemo, useState } from "react";

import { HIGHLIGHT_OPACITY } from "@/constants/limits";
import { inkPath, textFrame, underlineBar } from "@/core/annotations";
import type { Engine } from "@/engine/client";
import type { InkMark, Mark, TextMark } from "@/types/annotations";
import type { Rect } from "@/types/geometry";

/** Parsed once, where Skia would parse a string on every frame. */
function usePath(data: string) {
  return useMemo(() => Skia.Path.MakeFromSVGString(data) ?? Skia.Path.Make(), [data]);
}

/** One path, so that the colour is no deeper where two boxes overlap. */
export function Boxes({ rects, ...paint }: PaintProps & { rects: Rect[] }) {
  const path = usePath(rects.map(({ x, y, w, h }) => `M${x} ${y}h${w}v${h}h${-w}z`).join(""));
  return <Path path={path} {...paint} />;
}

export function InkShape({ mark }: { mark: InkMark }) {
  return (
    <Path
      path={usePath(inkPath(mark))}
      color={mark.color}
      style="stroke"
      strokeWidth={mark.ink.width}
      strokeCap="round"
      strokeJoin="round"
    />
  );
}

function NoteShape({ note, engine }: { note: TextMark; engine: Engine }) {
  const { text, fontSize } = note;
  const { width, matrix } = textFrame(note);
  const [shaped, setShaped] = useState({ outline: "", fontSize });
  const path = usePath(shaped.outline);

  useEffect(() => {
    const control = new AbortController();
    engine
      .call("shapeText", { text, fontSize, width }, { priority: "screen", signal: control.signal })
      .then(
        ({ outline }) => setShaped({ outline, fontSize }),
        () => {}, // The tinted box stays, so the note can still be found, edited and erased.
      );
    return () => control.abort();
  }, [engine, text, fontSize, width]);

  if (shaped.outline === "") return <Boxes rects={note.rects} color={note.color} opacity={0.1} />;
  const [a, b, c, d, e, f] = matrix;
  // While the note is being resized, the last outline is stretched until the next one comes.
  return (
    <Group matrix={[a, c, e, b, d, f, 0, 0, 1]}>
      <Path path={path} color={note.color} transform={[{ scale: fontSize / shaped.fontSize }]} />
    </Group>
  );
}

export function MarkShape({ mark, engine }: { mark: Mark; engine: Engine }) {
  switch (mark.kind) {
    case "highlight":
      return <Boxes rects={mark.rects} color={mark.color} opacity={HIGHLIGHT_OPACITY} />;
    case "underline":
      return (
        <Boxes rects={mark.rects.map((rect) => underlineBar(rect, mark.turn))} color={mark.color} />
      );
    case "text":
      return <NoteShape note={mark} engine={engine} />;
    case "pen":
    case "signature":
      return <InkShape mark={mark} />;
  }
}
