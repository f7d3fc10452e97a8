import * as v from "valibot";

import { turnRect } from "@/core/geometry/turns";
import { layCorrection } from "@/core/text/correct";
import { plainText, wordsOf } from "@/core/text/lines";
import { searchDocument } from "@/services/search";
import {
  correctPage,
  hiddenLines,
  movePageText,
  pageTextSchema,
  plainDocument,
  readPageText,
} from "@/services/text";
import { startApp } from "@/test/support/device";
import { fc } from "@/test/support/property";
import { addTexts, typeset, withLayer, withOcr } from "@/test/support/text";

const A4 = { width: 595, height: 842 };

let ctx;
beforeAll(async () => void (ctx = await startApp()));

const hidden = async ({ id }) => plainText(await hiddenLines(ctx.db, id));

test("each page gives one reading, and a copy gains only what the file lacks", async () => {
  const { id, pages } = await addTexts(
    ctx,
    "Mixed",
    "plain English",
    withOcr("महिला", "महहला"),
    { ...withOcr("शासन निणय", "शासन निर्णय"), sound: true },
    { ...withOcr("Annexure\nपावती", "Annexure"), sound: true },
    { ...withLayer("अजून न वाचलेले"), sound: false },
  );
  expect((await plainDocument(ctx.db, id)).split("\n\n\n")).toEqual([
    "plain English",
    "महिला",
    "शासन निर्णय",
    "Annexure\nपावती",
  ]);
  expect(await Promise.all(pages.map(hidden))).toEqual(["", "महिला", "", "पावती", ""]);
});

test("a correction reaches the index, the hit boxes and shared copies", async () => {
  const { id, pages } = await addTexts(ctx, "Bill", withOcr("Tax lnvoice 4821\nto tal due"));
  await correctPage(ctx, pages[0].id, "Tax invoice 4821\r\ntotal due\r\nby May\r\n");

  const boxes = async (query) =>
    (await searchDocument(ctx, id, query)).hits.flatMap(({ rects }) => rects);
  expect(await boxes("lnvoice")).toEqual([]);
  expect(await boxes("invoice")).toEqual([{ x: 74, y: 100, w: 42, h: 12 }]);
  expect(await boxes("total")).toEqual([{ x: 50, y: 120, w: 36, h: 12 }]);
  expect(await boxes("by May")).toMatchObject([{ x: 50, y: 132 }]);
  expect(await hidden(pages[0])).toBe("Tax invoice 4821\ntotal due\nby May");
});

test("correcting a sound layer doubles none of its words", async () => {
  const { pages } = await addTexts(ctx, "Letter", "Dear Mr Sarma");
  await correctPage(ctx, pages[0].id, "Dear Mr Sharma");
  expect(await hidden(pages[0])).toBe("Sharma");
});

test("too long a correction is refused, and the page keeps its text", async () => {
  const { id, pages } = await addTexts(ctx, "Note", "short");
  await expect(correctPage(ctx, pages[0].id, "word ".repeat(20_000))).rejects.toMatchObject({
    key: "text.tooLong",
  });
  expect(await plainDocument(ctx.db, id)).toBe("short");
});

test("whatever is typed, each word gets a box on the page, in order", () => {
  const text = fc
    .array(fc.constantFrom("a", "bill", "घर", "12", " ", " ", "\n"), { size: "medium" })
    .map((parts) => parts.slice(0, 18).join(""));
  fc.assert(
    fc.property(text, text, (old, typed) => {
      const words = wordsOf(layCorrection(typeset(old), typed, A4));
      expect(words.map((word) => word.text)).toEqual(typed.match(/\S+/g) ?? []);
      const onPage = ({ x, y, w, h }) => x >= 0 && w > 0 && x + w <= 595 && h > 0 && y + h <= 842;
      expect(words.filter(({ box }) => !onPage(box))).toEqual([]);
    }),
    { numRuns: 300 },
  );
});

test("a page's text comes back equal from a backup, and from a full turn", async () => {
  const { pages } = await addTexts(ctx, "Kept", withOcr("महिला बचत", "महहला बचत"));
  await correctPage(ctx, pages[0].id, "महिला गट");
  const record = await readPageText(ctx.db, pages[0].id);
  expect(v.parse(pageTextSchema, JSON.parse(JSON.stringify(record)))).toEqual(record);

  const halfTurn = (text) => movePageText(text, (box) => turnRect(box, A4, 180), 180);
  expect(halfTurn(record).correction.lines[0]).toMatchObject({ turn: 180 });
  expect(halfTurn(halfTurn(record))).toEqual(record);
});
