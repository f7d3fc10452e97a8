import { homography, project, trueSize, wholeQuad } from "@/core/geometry/quads";
import { photograph } from "@/dev/samples/photo";
import { flatSheet } from "@/dev/samples/sheet";
import { CARD_FRONT, LETTER } from "@/dev/samples/texts";

import { ask, box, filtered, invoice, onTable, picture, worstMiss } from "./photos";

const UNIT = wholeQuad({ width: 1, height: 1 });
const CLOSE = { scale: 1.1, tilt: 1 };

const card = () => flatSheet(CARD_FRONT, 700);
const negative = (page) => filtered(page, "invert(0.9)");

function printedTable(pen) {
  pen.lineWidth = 4;
  for (let row = 0; row < 8; row++) pen.strokeRect(70, 368 + 43 * row, 700, 43);
}

function printedFrame(pen) {
  pen.lineWidth = 24;
  pen.strokeStyle = "#7A1F2B";
  pen.strokeRect(56, 96, 728, 996);
}

function banded() {
  const page = invoice();
  const pen = page.getContext("2d");
  box("#16202C", 0, 0, 840, 260)(pen);
  pen.font = "56px Body";
  pen.fillStyle = "white";
  pen.fillText("Statement of marks", 110, 150);
  return page;
}

function checkedCloth(pen) {
  for (let at = -400; at < 1600; at += 140) {
    box("#0003", at, -400, 70, 2000)(pen);
    box("#0003", -400, at, 2000, 70)(pen);
  }
}

function facingPage(pen) {
  pen.drawImage(invoice({ sheet: LETTER }), 840, 0);
  for (let y = 6; y < 1188; y += 36) box("#222", 812, y, 56, 16)(pen);
}

const slope = (from, to) => (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;

test.each([
  ["a page on a wooden table", invoice, {}],
  ["a page at a steep tilt", invoice, { tilt: -33, scale: 0.6 }],
  ["a page from far away", invoice, { scale: 0.3, at: [380, 500] }],
  ["white paper on a white desk", invoice, { table: "#F6F4EE" }],
  ["a page on a checked cloth", invoice, { table: "#C9B8B8", under: checkedCloth }],
  ["a page on a larger folder", invoice, { under: box("#2B4C8C", -70, -80, 980, 1350) }],
  ["a page under a hard shadow", invoice, { over: box("#0005", -400, 700, 1700, 900) }],
  ["a page under a thumb", invoice, { over: box("#B9805E", -200, 800, 270, 130) }],
  ["a page with a corner off the photo", invoice, { tilt: 12, at: [360, 600] }],
  ["a page with a printed table", () => invoice({ under: printedTable }), {}],
  ["a page with a printed frame", () => invoice({ under: printedFrame }), {}],
  ["a page with a dark band up to its edge", banded, {}],
  [
    "a page whose dark band has no title",
    () => invoice({ under: box("#16202C", 0, 858, 840, 330) }),
    { table: "#D8D2C8" },
  ],
  ["a folded letter", () => invoice({ under: box("#E4E4E4", 0, 594, 840, 594) }), {}],
  ["a blank sheet", () => picture(840, 1188, "white"), { table: "#222", tilt: -7 }],
  ["a card", card, {}],
  ["a dark card on a light desk", () => negative(card()), { table: "#D8D2C8" }],
])("finds %s to within three pixels", async (_, page, how) => {
  const { photo, corners } = onTable(page(), how);
  const found = await ask("findPage", photo);
  expect(worstMiss(found.corners, corners)).toBeLessThan(3);
  expect(found.blurred).toBe(false);
});

test("a notebook's page ends at its spiral", async () => {
  const { photo, corners } = onTable(invoice(), { over: facingPage, at: [420, 600], tilt: 2 });
  expect(worstMiss((await ask("findPage", photo)).corners, corners)).toBeLessThan(30);
});

test("a receipt that runs off both ends is cut square, with all of it that was seen", async () => {
  const receipt = picture(500, 2100, "white", (pen) =>
    [0, 700, 1400].forEach((top) => pen.drawImage(invoice(), 0, top, 500, 700)),
  );
  const { corners } = await ask("findPage", onTable(receipt, { tilt: 8 }).photo);
  const [topLeft, topRight, bottomRight, bottomLeft] = corners;
  expect(slope(topLeft, topRight)).toBeCloseTo(8, 0);
  expect(slope(bottomLeft, bottomRight)).toBeCloseTo(8, 0);
  expect(topRight.y).toBeLessThan(1);
  expect(bottomLeft.y).toBeGreaterThan(1199);
  expect(trueSize(corners, { width: 900, height: 1200 }).width).toBeCloseTo(375, -1);
});

test.each([0, 90, 180, 270])("a leaning page turned by %i keeps its proportions", async (turn) => {
  const { corners, size } = await ask("findPage", photograph(invoice(), { side: 1200, turn }));
  const { width, height } = trueSize(corners, size);
  expect(Math.abs((turn % 180 ? height / width : width / height) - 840 / 1188)).toBeLessThan(0.02);
  const sums = corners.map(({ x, y }) => x + y);
  expect(sums[0]).toBe(Math.min(...sums));
  expect(corners[1].x).toBeGreaterThan(corners[3].x);
});

test.each([
  ["a scan with a table", () => invoice({ under: printedTable })],
  ["a scan with a frame", () => invoice({ under: printedFrame })],
  [
    "a scan with a crooked frame",
    () => invoice({ under: (pen) => [pen.rotate(0.01), printedFrame(pen)] }),
  ],
  ["a scan with a tinted box", () => invoice({ under: box("#BBD8F0", 60, 90, 720, 1000) })],
  ["a dark screenshot", () => negative(invoice({ under: box("#BBB", 60, 190, 720, 900) }))],
  [
    "a close photo of a table",
    () => onTable(invoice({ under: printedTable }), { scale: 1.2 }).photo,
  ],
  [
    "a close photo of a tinted box",
    () => onTable(invoice({ under: box("#8FC9A0", 90, 360, 660, 380) }), { scale: 1.2 }).photo,
  ],
  ["a close photo of a frame", () => onTable(invoice({ under: printedFrame }), CLOSE).photo],
  ["a close photo of a dark band", () => onTable(banded(), CLOSE).photo],
  ["a bare table", () => picture(900, 1200, "#6B4F38")],
  ["a single pixel", () => picture(1, 1, "white")],
  ["a long strip", () => picture(4000, 2, "white")],
])("%s stays whole", async (_, photo) => {
  expect(await ask("findPage", photo())).toMatchObject({ corners: null, blurred: false });
});

test.each([
  [2, 4],
  [-1, 94],
])("print askew by %i° comes out level, with no table in the crop", async (skew, tilt) => {
  const { photo, corners: paper } = onTable(invoice({ skew }), { tilt, scale: 0.68 });
  const { corners } = await ask("findPage", photo);
  const head = Math.round(tilt / 90);
  expect(Math.abs(slope(corners[head], corners[head + 1]) - tilt - skew)).toBeLessThan(0.2);
  for (const { x, y } of corners.map((corner) => project(homography(paper, UNIT), corner))) {
    expect(Math.min(x, y, 1 - x, 1 - y)).toBeGreaterThan(-0.002);
  }
});

test("print is left askew where levelling would cut a note in the margin", async () => {
  const under = (pen) => {
    pen.font = "24px Body";
    pen.fillStyle = "black";
    pen.fillText("No. 17", 740, 40);
  };
  const { photo, corners } = onTable(invoice({ skew: 2.8, under }));
  expect(worstMiss((await ask("findPage", photo)).corners, corners)).toBeLessThan(3);
});

test("a file that is no picture is refused", async () => {
  await expect(ask("findPage", new Uint8Array([1, 2, 3]))).rejects.toMatchObject({
    key: "errors.unreadablePicture",
  });
});
