import { startApp } from "@/test/support/device";
import { fc } from "@/test/support/property";

let ctx;
beforeAll(async () => (ctx = await startApp()));

const shape = (text, width = 500) => ctx.engine.call("shapeText", { text, fontSize: 12, width });
const rowsOf = ({ lines }) => lines.map(({ words }) => words.map(({ text }) => text).join(" "));
const contours = ({ outline }) => outline.split("M").length - 1;

test("forms conjuncts, also in a word that begins in Latin", async () => {
  const [parts, conjunct] = [await shape("कष"), await shape("क्ष")];
  expect(conjunct.width).toBeLessThan(0.7 * parts.width);
  const [latin, mixed] = [await shape("Ref"), await shape("Refक्ष")];
  expect(mixed.width).toBeCloseTo(latin.width + conjunct.width);
  expect(contours(mixed)).toBe(contours(latin) + contours(conjunct));
});

test("wraps at spaces, and keeps typed line ends and empty lines", async () => {
  const shaped = await shape("Paid in full\r\n\r\nपूर्ण रक्कम", 55);
  expect(rowsOf(shaped)).toEqual(["Paid in", "full", "पूर्ण रक्कम"]);
  expect(shaped.height).toBeCloseTo(4 * 1.4 * 12);
});

test("parts an overlong word only between syllables", async () => {
  expect(rowsOf(await shape("प्रार्थना", 1))).toEqual(["प्रा", "र्थ", "ना"]);
});

test("names the characters that it lacks, and holds their place", async () => {
  const shaped = await shape("₹5 த 👍🏽\uFE0F र्\u200Dय");
  expect(shaped.missing).toEqual(["த", "👍", "🏽"]);
  expect(contours(await shape("த"))).toBeGreaterThan(0);
});

test("any text keeps all its characters, and wraps alike in a box cut to its own width", async () => {
  const unit = fc.constantFrom(..."कषरयत्ािींँ़ॅॐ।१aVf1é\u0301.,( \n\t\u200C\u200Dத👍");
  const typed = fc.string({ unit, maxLength: 40, size: "max" });
  await fc.assert(
    fc.asyncProperty(typed, fc.integer({ min: 40, max: 200 }), async (text, width) => {
      const shaped = await shape(text, width);
      expect(rowsOf(shaped).join("").replace(/\s/g, "")).toBe(
        text.normalize("NFC").replace(/\s/g, ""),
      );
      expect(shaped.outline).toMatch(/^[MLQCZ\d .-]*$/);
      expect(rowsOf(await shape(text, Math.min(width, shaped.width)))).toEqual(rowsOf(shaped));
    }),
    { numRuns: 40 },
  );
});
