import { overlapShare } from "@/core/geometry/rects";

import { ask, box, filtered, invoice, onTable, picture } from "./photos";

const shaken = (photo, dx, dy) =>
  picture(photo.width, photo.height, "grey", (pen) => {
    for (let step = 0; step < 9; step++) {
      pen.globalAlpha = 1 / (step + 1);
      pen.drawImage(photo, step * dx, step * dy);
    }
  });

function write(pen, text, x, y) {
  pen.font = "17px Body";
  pen.fillStyle = "black";
  pen.fillText(text, x, y);
}

describe("blur", () => {
  test.each([
    ["out of focus", (photo) => filtered(photo, "blur(2px)")],
    ["far out of focus", (photo) => filtered(photo, "blur(4px)")],
    ["shaken sideways", (photo) => shaken(photo, 1, 0)],
    ["shaken up and down", (photo) => shaken(photo, 0, 1)],
  ])("a page that is %s is flagged, and still cropped", async (_, spoil) => {
    const { corners, blurred } = await ask("findPage", spoil(onTable(invoice()).photo));
    expect(blurred).toBe(true);
    expect(corners).not.toBeNull();
  });

  test("faint print is not", async () => {
    const { photo } = onTable(filtered(invoice(), "contrast(0.2) brightness(1.6)"));
    expect((await ask("findPage", photo)).blurred).toBe(false);
  });
});

describe("the inkiest patch", () => {
  test("is a small part of the print, and no picture or ruling", async () => {
    const page = picture(840, 1188, "white", (pen) => {
      box("#333", 60, 60, 720, 300)(pen);
      for (let y = 380; y < 700; y += 14) box("black", 60, y, 720, 2)(pen);
      for (let y = 760; y < 1120; y += 22) write(pen, "Keep this invoice safe. ".repeat(4), 60, y);
    });
    const patch = await ask("findInk", page);
    expect(overlapShare(patch, { x: 50, y: 735, w: 740, h: 400 })).toBeGreaterThan(0.95);
    expect(patch.w).toBeLessThan(300);
  });

  test.each([
    [400, 600],
    [8, 20],
    [720, 1178],
  ])("holds a lone word at %i, %i, and stays on the page", async (x, y) => {
    const page = picture(840, 1188, "white", (pen) => write(pen, "Received", x, y));
    const patch = await ask("findInk", page);
    expect(overlapShare(patch, { x, y: y - 14, w: 75, h: 16 })).toBeCloseTo(1);
    expect(overlapShare(patch, { x: 0, y: 0, w: 840, h: 1188 })).toBeCloseTo(1, 6);
  });

  test("is null on a blank page", async () => {
    expect(await ask("findInk", picture(840, 1188, "white"))).toBeNull();
  });
});
