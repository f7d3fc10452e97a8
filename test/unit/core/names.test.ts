import {
  autoName,
  DEFAULT_NAME_PATTERN,
  fileNameFor,
  mendName,
  nameProblem,
  numberedName,
  patternProblem,
  tidyName,
} from "@/core/names";
import { say } from "@/services/language";
import { fc } from "@/test/support/property";

const WHEN = new Date(2026, 2, 5, 14, 7, 9);
const anyText = fc.oneof(
  fc.string({ unit: "binary", maxLength: 300, size: "max" }),
  fc.string({ unit: "grapheme" }),
  fc.string(),
);

test.each([...'/\\:*?"<>|'])(
  "a name with %s is refused, and the character is named",
  (character) => {
    expect(say(nameProblem(`Bill ${character} May`))).toBe(`A name can't contain ${character}`);
  },
);

test("120 characters are allowed and 121 are not, in any script", () => {
  expect(nameProblem(` ${"क".repeat(120)} `)).toBeNull();
  expect(nameProblem("😀".repeat(120))).toBeNull();
  expect(nameProblem("क".repeat(121))).toMatchObject({ key: "names.tooLong" });
});

test("a pasted name is stored like a typed one", () => {
  expect(tidyName("\uFEFF fax\u00A07\r\nपावती\u200B\t")).toBe("fax 7 पावती");
  expect(tidyName("दुसर्\u200Dया")).toBe("दुसर्\u200Dया");
  expect(tidyName(" \u200D ")).toBe("");
});

test("any text can be mended, and numbered, into a name that keeps the rules", () => {
  fc.assert(
    fc.property(anyText, fc.integer({ min: 2, max: 9999 }), (text, count) => {
      const name = mendName(text);
      expect(nameProblem(name)).toBeNull();
      expect(nameProblem(numberedName(name, count))).toBeNull();
      expect(numberedName(name, count).endsWith(` (${count})`)).toBe(true);
    }),
  );
});

test("a file's name fits in 255 bytes and ends on a whole syllable", () => {
  expect(fileNameFor("कि".repeat(60), ".pdf")).toBe(`${"कि".repeat(41)}.pdf`);
  expect(fileNameFor("fax 7 पावती", ".pdf")).toBe("fax 7 पावती.pdf");
  expect(fileNameFor("..", ".pdf")).toBe("_...pdf");
  fc.assert(
    fc.property(anyText, (text) => Buffer.byteLength(fileNameFor(mendName(text), ".pdf")) <= 255),
  );
});

test.each([
  [DEFAULT_NAME_PATTERN, "Scan 2026-03-05 14.07"],
  ["Address Summary DD-MM-YYYY", "Address Summary 05-03-2026"],
  ["पावती_yyyyMMdd_HHmmss", "पावती_20260305_140709"],
])("the pattern %s gives %s", (pattern, name) => {
  expect(autoName(pattern, WHEN)).toBe(name);
});

test("the pattern HH:mm is refused, with the reason", () => {
  expect(say(patternProblem("Scan HH:mm"))).toBe("A name can't contain :");
});
