import { turnRect } from "@/core/geometry/turns";
import { findHeading } from "@/core/text/heading";
import { moveLines, plainText, wordsOf } from "@/core/text/lines";
import { byColumns, inReadingOrder } from "@/core/text/order";
import { fc } from "@/test/support/property";
import { typeset } from "@/test/support/text";

const ARTICLE = typeset(`a heading that runs over all three of the columns below it

left one goes on      middle one goes on      right one goes on
left two goes on      middle two goes on      right two goes on

left six goes on      middle six goes on      right six goes on
left ends             middle ends             right ends

a footer that runs under all three of the columns above it`);

const column = (name) =>
  `${name} one goes on\n${name} two goes on\n\n${name} six goes on\n${name} ends`;

const IN_ORDER = [
  "a heading that runs over all three of the columns below it",
  ...["left", "middle", "right"].map(column),
  "a footer that runs under all three of the columns above it",
].join("\n\n");

test("columns are read one after another, however the lines came and the page lies", () => {
  const shuffled = fc.shuffledSubarray(ARTICLE, { minLength: ARTICLE.length });
  fc.assert(
    fc.property(shuffled, fc.constantFrom(0, 90, 180, 270), (lines, turn) => {
      const turned = moveLines(
        lines,
        (box) => turnRect(box, { width: 595, height: 842 }, turn),
        turn,
      );
      expect(plainText(inReadingOrder(turned))).toBe(IN_ORDER);
    }),
  );
});

test("a text layer that was written row by row is read in columns too", () => {
  expect(plainText(byColumns(ARTICLE))).toBe(IN_ORDER);
});

test("a table is read row by row", () => {
  const items = typeset("Ruled note books\nBlue ball pens\nWhite printer paper");
  const amounts = typeset("600.00\n200.00\n350.00", { left: 400, top: 102 });
  expect(plainText(inReadingOrder([...amounts, ...items]))).toBe(
    "Ruled note books\t600.00\nBlue ball pens\t200.00\nWhite printer paper\t350.00",
  );
});

test("ordering loses no word and doubles none", () => {
  const place = fc.record({ left: fc.nat(500), top: fc.nat(200) });
  fc.assert(
    fc.property(fc.array(place, { maxLength: 40, size: "max" }), (places) => {
      const lines = places.flatMap((at, n) => typeset(`a${n} b${n} c${n}`, at));
      const sorted = (some) =>
        wordsOf(some)
          .map(({ text }) => text)
          .sort();
      expect(sorted(inReadingOrder(lines))).toEqual(sorted(lines));
    }),
  );
});

test("the heading is the first large line that reads as words", () => {
  const enlarge = (lines) => moveLines(lines, (box) => ({ ...box, h: 24 }), 0);
  const lines = [
    ...enlarge(typeset("~}x|")),
    ...typeset("Original copy"),
    ...enlarge(typeset("शर्मा किराणा")),
  ];
  expect(findHeading(lines)).toBe("शर्मा किराणा");
});
