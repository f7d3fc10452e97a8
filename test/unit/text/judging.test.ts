import { isBorneOut, isPlainlySound } from "@/core/text/judge";
import { moveLines, spell, wordsOf } from "@/core/text/lines";
import { mergeReadings } from "@/core/text/merge";
import { lineScore, withoutScraps } from "@/core/text/plausible";
import { bestReading, missingFromFile } from "@/core/text/readings";
import { typeset } from "@/test/support/text";

const A4 = { width: 595, height: 842 };

/** One line, with a confidence for each word or, as on iOS, none. */
function read(text, ...sure) {
  const [{ words }] = typeset(text);
  const confidence = sure.length > 0 ? sure.reduce((a, b) => a + b) / sure.length : null;
  return [{ words: words.map((word, at) => ({ ...word, confidence: sure[at] })), confidence }];
}

const merged = (devanagari, latin) =>
  mergeReadings(devanagari, latin).map(({ words }) => spell(words));

describe("merging the two models", () => {
  test("a line that both read comes out once, from the surer", () => {
    expect(merged(read("Tax inv0ice", 0.7), read("Tax invoice", 0.9))).toEqual(["Tax invoice"]);
    expect(merged(read("भारत सरकार", 0.8), read("HRd  TRPIR", 0.4))).toEqual(["भारत सरकार"]);
  });

  test("a mixed line takes each word from the model that can read it", () => {
    const devanagari = read("पावती (७5] क्रमांक", 0.95, 0.2, 0.9);
    expect(merged(devanagari, read("qradl GST4 PHIB", 0.3, 0.9, 0.4))).toEqual([
      "पावती GST4 क्रमांक",
    ]);
  });

  test("unsure Devanagari stays where the Latin model saw nothing", () => {
    expect(merged(read("कर GST", 0.3, 0.5), read("   GST", 1))).toEqual(["कर GST"]);
  });

  test("sloping lines keep their own words", () => {
    const lines = ["one two three four five six seven", "red tan green blue pink ash white"];
    const sloping = (confidence) =>
      moveLines(typeset(lines.join("\n")), (box) => ({ ...box, y: box.y + box.x / 8 }), 0).map(
        (line) => ({ ...line, confidence }),
      );
    expect(merged(sloping(0.5), sloping(0.9))).toEqual(lines);
  });

  test("with no confidence, Devanagari is never given up for likely Latin", () => {
    expect(merged(read("कर inVoiCe"), read("FT invoice"))).toEqual(["कर invoice"]);
  });

  test("with no confidence, words score above what turned text reads as", () => {
    const [words, scraps] = [read("सर्व नागरिकांना Tax invoice"), read("ा] 3ɔ!oʌu! xeL ्् k")];
    expect(lineScore(words[0])).toBeGreaterThan(0.9);
    expect(lineScore(scraps[0])).toBeLessThan(0.3);
  });

  test("doubtful scraps are dropped, and doubtful words kept", () => {
    const [{ words }] = withoutScraps(read("~= पावती ee", 0.1, 0.2, 0.2));
    expect(spell(words)).toBe("पावती");
  });
});

describe("judging a text layer", () => {
  const ENGLISH = "Please keep this invoice (No. 4821, GSTIN 27AB) for your records.\n".repeat(12);
  const trusted = (text, { top = 100, ...facts } = {}) =>
    isPlainlySound(
      {
        lines: typeset(text, { top }),
        byFont: [text.replace(/\n/g, " ")],
        pictureShare: 0,
        outlines: 0,
        ...facts,
      },
      A4,
    );

  test("only plain English is trusted without OCR", () => {
    expect(trusted(ENGLISH)).toBe(true);
    expect(trusted(ENGLISH, { pictureShare: 0.4, outlines: 3000 })).toBe(true);
    expect(trusted(`${ENGLISH}https://example.org/forms`)).toBe(true);
    expect(trusted("")).toBe(false);
    expect(trusted("भारत सरकार")).toBe(false);
    expect(trusted("Hkkjr ljdkj")).toBe(false);
    expect(trusted(`${ENGLISH}Hkkjr ljdkj dk jkti=`)).toBe(false);
    expect(trusted(`${ENGLISH}the o\ufffdce keeps this \ufffdle for a year`)).toBe(false);
    expect(trusted("Scanned with a phone", { top: 820 })).toBe(false);
    expect(trusted("Annexure two", { pictureShare: 0.3 })).toBe(false);
  });

  test("sound English is no proof that the layer holds all of the page", () => {
    expect(trusted(ENGLISH, { pictureShare: 1 })).toBe(false);
    expect(trusted("Page 2 of 9", { outlines: 20_000 })).toBe(false);
    const letterhead = `Hkkjr ljdkj Government of India\n${ENGLISH}`;
    expect(trusted(letterhead, { byFont: ["Hkkjr ljdkj"] })).toBe(false);
  });

  test("a heading in an old font gives way to OCR, and the English beside it stays exact", () => {
    const record = {
      layer: typeset("Hkkjr ljdkj Government of India\nOrder 1071"),
      recognised: [{ lines: typeset("भारत  सरकार Govemment  of lndia\nOrder 1O71") }],
      sound: true,
    };
    const spelled = (lines) => spell(wordsOf(lines));
    expect(spelled(bestReading(record))).toBe("भारत सरकार Government of India Order 1071");
    expect(spelled(missingFromFile(record))).toBe("भारत सरकार");
  });

  const PRINTED = `महिला विभाग निर्णय दिनांक किंमत जिल्हा यांना कळवावे
सर्व सकाळी दहा वाजता शाळेच्या सभागृहात ग्रामसभा होईल
या सभेत पाणी पुरवठा व रस्ते दुरुस्ती यावर चर्चा`;

  test("OCR's own slips do not condemn a layer", () => {
    const recognised = PRINTED.replace("सकाळी", "सकाली").replace("पाणी", "पाणो");
    expect(isBorneOut(typeset(PRINTED), typeset(recognised))).toBe(true);
  });

  test("one letter that is wrong every time does", () => {
    const layer = PRINTED.replace(/(.)ि/g, "ह$1");
    expect(layer).toContain("महहला");
    expect(isBorneOut(typeset(layer), typeset(PRINTED))).toBe(false);
  });
});
