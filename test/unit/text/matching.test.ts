import { fold } from "@/core/text/fold";
import { searchDocument, searchLibrary } from "@/services/search";
import { startApp } from "@/test/support/device";
import { fc } from "@/test/support/property";
import { addTexts } from "@/test/support/text";

let ctx;
beforeAll(async () => void (ctx = await startApp()));

/** Asks both searches, which must agree. */
async function finds(query, printed) {
  const { id } = await addTexts(ctx, "¤", printed);
  const inViewer = (await searchDocument(ctx, id, query)).hits.length > 0;
  expect((await searchLibrary(ctx, query)).total).toBe(Number(inViewer));
  await ctx.db.run("DELETE FROM documents");
  return inViewer;
}

test.each([
  ["INVOICE", "Tax invoice"],
  ["घर", "प्रत्येक घरात"],
  ["le1234f", "GSTIN 27SAMPLE1234F1Z5"],
  ["\u095bरूर", "ज\u093cरूर"],
  ["जरूर", "\u095bरूर"],
  ["दिल्ली", "दिल्\u200dली"],
  ["दुसऱ्या", "दुसर्\u200dया"],
  ["हिंदी", "हिन्दी"],
  ["सम्बन्ध", "संबंध"],
  ["पाँच", "पांच"],
  ["office", "o\ufb03ce"],
  ["1250", "१२५०"],
  ["1250", "₹1,250.00"],
  ["१,२५,०००", "125000"],
  ["विशेषतः", "विशेषत:"],
  ["आणि", "अ\u093eणि"],
  ["ॲप", "अ\u0945प"],
  ["cafe's", "Café’s"],
  ["registration", "the regis-\ntration fee"],
  ['"paid"', 'marked "paid"'],
  ["a-b", "a-b"],
  ["18%", "GST 18%"],
  ["2*3", "2*3"],
  ["NEAR(a", "near(a)"],
  ["sharma kirana", "शर्मा किराणा"],
  ["sharma 1250", "शर्मा १२५०"],
  ["pavti", "(पावती)"],
  ["laxmi", "लक्ष्मी"],
  ["dnyaneshwar", "ज्ञानेश्वर"],
  ["gyaneshvar", "ज्ञानेश्वर"],
  ["nahi", "नहीं"],
  ["mobile", "मोबाईल"],
  ["office", "ऑफिस"],
  ["pension", "पेन्शन"],
  ["jalgaon", "जळगाव"],
  ["gaon", "गाँव"],
  ["GST", "जीएसटी"],
  ["sbi", "एसबीआई"],
  ["sbi", "एसबीआय"],
])("%s finds %s", async (query, printed) => {
  expect(await finds(query, printed)).toBe(true);
});

test.each([
  ["बिल", "बैल बाल"],
  ["किताब", "कुतुब"],
  ["inv*", "invoice"],
  ["in%ce", "invoice"],
  ["in.oice", "invoice"],
  ["tax OR fee", "tax"],
  ["a", "a"],
  ["ram", "रामनगर"],
  ["gst", "सीजीएसटी"],
  ["sharma", "सुरमा श्रीमान"],
])("%s does not find %s", async (query, printed) => {
  expect(await finds(query, printed)).toBe(false);
});

const awkward = fc.string({
  unit: fc.oneof(
    fc.constantFrom(..."कनमदअआरऱािेोंँॅ़्ः१,2\"'*-%\\(:^ \u200d\u0000aﬁİ"),
    fc.string({ unit: "binary", minLength: 1, maxLength: 1 }),
  ),
});

test("any text of two characters or more is found by typing it", async () => {
  await fc.assert(
    fc.asyncProperty(awkward, async (text) => {
      fc.pre([...fold(text)].length >= 2);
      expect(await finds(text, `before ${text} after`)).toBe(true);
    }),
  );
});

test("composed and decomposed text fold alike, and never to a space", () => {
  fc.assert(
    fc.property(awkward, (text) => {
      expect(fold(text.normalize("NFC"))).toBe(fold(text.normalize("NFD")));
      expect(fold(text)).not.toMatch(/\s/);
    }),
  );
});
