// iOS drops GPU work from the background: the surface would give the last page back, and Skia would
// go on using a texture that was never filled.
import type { System } from "@/types/device";

function whenInForeground(system: System): Promise<void> {
  return new Promise((resume) => {
    if (system.inForeground()) return resume();
    const stop = system.onForegroundChange(() => resume(stop()));
  });
}

/** Repeats `draw`, which must load its images anew, until the app has stayed in front throughout. */
export async function drawInForeground<Result>(
  system: System,
  draw: () => Promise<Result>,
): Promise<Result> {
  for (;;) {
    await whenInForeground(system);
    let left = false;
    const stop = system.onForegroundChange(() => (left = true));
    const drawing = draw();
    await Promise.allSettled([drawing]);
    stop();
    if (!left) return drawing;
  }
}
