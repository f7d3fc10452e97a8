// The crop as it is edited. All inside works in dp, as the user sees the page.
import { useState } from "react";

import { wholeQuad } from "@/core/geometry/quads";
import type { Scene } from "@/services/imaging";
import type { DraftPage } from "@/types/draft";
import type { Quad, Size } from "@/types/geometry";

import { layBoard } from "./board";
import { CropCanvas } from "./CropCanvas";
import { moveGrip } from "./grips";
import { NUDGE_BAR, NudgeBar } from "./NudgeBar";

interface Props {
  page: DraftPage;
  scene: Scene;
  frame: Size;
  /** In the photo's pixels; null for the whole photo. */
  corners: Quad | null;
  onChange(corners: Quad): void;
}

export function CropEditor({ page, scene, frame, corners, onChange }: Props) {
  const [grip, setGrip] = useState(0);
  const free = { width: frame.width, height: frame.height - NUDGE_BAR };
  const board = layBoard(free, scene.photoSize, page.recipe.rotation, page.foundCorners);
  const shown = board.toScreen(corners ?? wholeQuad(scene.photoSize));
  const move = (quad: Quad) => onChange(board.toPhoto(quad));
  return (
    <>
      <CropCanvas
        scene={scene}
        board={board}
        shown={shown}
        grip={grip}
        onGrip={setGrip}
        onMoved={move}
      />
      <NudgeBar
        grip={grip}
        onGrip={setGrip}
        onNudge={(by) => move(moveGrip(shown, grip, by, board.room))}
      />
    </>
  );
}
