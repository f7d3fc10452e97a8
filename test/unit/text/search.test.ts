import Sqlite from "better-sqlite3";

import { deleteDocuments } from "@/services/library";
import { excerptAt, searchDocument, searchLibrary } from "@/services/search";
import { startApp, testDevice } from "@/test/support/device";
import { nodeSql } from "@/test/support/storage";
import { addTexts, withOcr } from "@/test/support/text";

let ctx;
beforeEach(async () => void (ctx = await startApp()));

const names = async (query) =>
  (await searchLibrary(ctx, query)).hits.map(({ document }) => document.name);

describe("in a document", () => {
  test("a phrase is found across a line's end, with a box on each line", async () => {
    const { id } = await addTexts(ctx, "Bill", "nothing", "we ask you to pay total\namount by May");
    expect((await searchDocument(ctx, id, " Total  amount ")).hits).toEqual([
      {
        page: 1,
        rects: [
          { x: 158, y: 100, w: 30, h: 12 },
          { x: 50, y: 120, w: 36, h: 12 },
        ],
        excerpt: { before: "… you to pay ", match: "total amount", after: " by May" },
      },
    ]);
  });

  test("a page whose layer is in an old font is found by what is printed", async () => {
    const { id } = await addTexts(ctx, "Order", withOcr("भारत सरकार", "Hkkjr ljdkj"));
    expect((await searchDocument(ctx, id, "भारत सरकार")).hits).toHaveLength(1);
  });

  test("both readings are searched, and one place counts once", async () => {
    const page = withOcr("महिला योजना 4821\nयोजना banana", "महहला योजना 4827\nयोजना banana");
    const { id } = await addTexts(ctx, "Order", page);
    const count = async (query) => (await searchDocument(ctx, id, query)).hits.length;
    expect(await Promise.all(["महिला", "4827", "योजना", "an"].map(count))).toEqual([1, 1, 2, 1]);
  });

  test("hits by sound give way to exact ones", async () => {
    const { id } = await addTexts(ctx, "List", "शर्मा", "Sharma");
    expect((await searchDocument(ctx, id, "sharma")).hits).toMatchObject([{ page: 1 }]);
  });

  test("unread pages are counted", async () => {
    const { id } = await addTexts(ctx, "Half", "some text", null, withOcr(""));
    expect(await searchDocument(ctx, id, "invoice")).toEqual({ hits: [], unread: 1 });
    expect(await searchLibrary(ctx, "invoice")).toEqual({ hits: [], total: 0, unread: true });
  });
});

describe("in the library", () => {
  test("all words must be there, in any order, and the best document comes first", async () => {
    await addTexts(ctx, "Sharma Kirana", "rice");
    await addTexts(ctx, "Phrase", "at sharma kirana");
    await addTexts(ctx, "Apart", "kirana", "Mr Sharma");
    await addTexts(ctx, "शर्मा किराणा", "rice");
    await addTexts(ctx, "By sound", "किराणा दुकान शर्मा");
    await addTexts(ctx, "Half", "sharma");
    expect(await names("sharma kirana")).toEqual([
      "Sharma Kirana",
      "Phrase",
      "Apart",
      "शर्मा किराणा",
      "By sound",
    ]);
    expect(await searchLibrary(ctx, "sharma", { limit: 1 })).toMatchObject({
      hits: [{ place: null }],
      total: 6,
    });
  });

  test("a hit names the page with most of the query, where the Viewer finds it again", async () => {
    const { id } = await addTexts(ctx, "March", "Sugar", "1,250 for sugar", "1250");
    const [{ place }] = (await searchLibrary(ctx, "march SUGAR 1250")).hits;
    expect(place).toMatchObject({ page: 1, query: "SUGAR" });
    expect(await excerptAt(ctx, place)).toEqual({
      before: "1,250 for ",
      match: "sugar",
      after: "",
    });
    const { hits } = await searchDocument(ctx, id, place.query);
    expect(hits.map(({ page }) => page)).toContain(1);
  });

  test.each([1, 30])("deleting %d pages leaves no trace in the database file", async (pages) => {
    const sqlite = new Sqlite(":memory:");
    ctx = await startApp({ ...testDevice(), openDatabase: async () => nodeSql(sqlite) });
    await addTexts(ctx, "Kept", "ordinary words साधे शब्द");
    const { id } = await addTexts(
      ctx,
      "Gone",
      ...Array(pages).fill(withOcr("zqxjv गोपनीय", "wkqzz")),
    );
    const traces = () => ["qxj", "kqz", "पनी"].filter((part) => sqlite.serialize().includes(part));
    expect([traces().length, await names("gopniya")]).toEqual([3, ["Gone"]]);

    await deleteDocuments(ctx, [id]);
    expect([traces(), await names("gopniya"), await names("gone")]).toEqual([[], [], []]);
    expect(await names("shabd")).toEqual(["Kept"]);
  });
});
