// Over a zoom frame, the wheel plays two fingers: they slide, and with Ctrl held they pinch.
import type { Point } from "@/types/geometry";

/** From the pointer to each finger, in pixels: short, so that both land inside the frame. */
const REACH = 4;

/** A notch of 100 pixels zooms by about a half; a trackpad's pinch comes in far smaller steps. */
const zoomFor = (deltaY: number) =>
  Math.exp(-Math.sign(deltaY) * Math.min(Math.abs(deltaY) / 100, 0.4));

function touch(frame: Element, type: string, { x, y }: Point, reach: number): void {
  for (const side of [-1, 1]) {
    const finger = { pointerId: 1000 + side, pointerType: "touch" };
    frame.dispatchEvent(
      new PointerEvent(type, { ...finger, clientX: x + side * reach, clientY: y }),
    );
  }
}

function playFingers(wheel: WheelEvent): void {
  const frame = (wheel.target as Element).closest('[data-testid="zoom-frame"]');
  if (!frame || wheel.buttons !== 0) return;
  wheel.preventDefault();
  const pinching = wheel.ctrlKey || wheel.metaKey;
  const to = pinching
    ? wheel
    : { x: wheel.x - Math.round(wheel.deltaX), y: wheel.y - Math.round(wheel.deltaY) };
  const reach = pinching ? REACH * zoomFor(wheel.deltaY) : REACH;

  // The browser refuses to capture a pointer that it did not make.
  frame.setPointerCapture = () => {};
  touch(frame, "pointerdown", wheel, REACH);
  // Twice, since a move across the frame's edge counts only as leaving it.
  touch(frame, "pointermove", to, reach);
  touch(frame, "pointermove", to, reach);
  // Lifting the fingers instead would count as a flick.
  touch(frame, "pointercancel", to, reach);
  Reflect.deleteProperty(frame, "setPointerCapture");
}

document.addEventListener("wheel", playFingers, { passive: false });
