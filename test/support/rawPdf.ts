// PDFs spelled out by hand, for the layouts and the faults that no library writes.
import { execFileSync } from "node:child_process";
import { deflateSync } from "node:zlib";

export const stream = (data, entries = "") =>
  `<< ${entries} /Length ${data.length} >>\nstream\n${data}\nendstream`;

const padded = (value, digits) => String(value).padStart(digits, "0");

function xrefStream(rows, entries) {
  let above = [0, 0, 0, 0, 0];
  const predicted = rows.flatMap(([, type, where, index]) => {
    const row = [type, where >> 16, (where >> 8) & 255, where & 255, index];
    const differences = row.map((byte, at) => byte - above[at]);
    above = row;
    return [2, ...differences];
  });
  return stream(
    deflateSync(Uint8Array.from(predicted)).toString("latin1"),
    `/Type /XRef /W [1 3 1] /Index [${rows.map(([number]) => `${number} 1`).join(" ")}] ${entries}
     /Filter /FlateDecode /DecodeParms << /Predictor 12 /Columns 5 >>`,
  );
}

/**
 * Each revision has its `objects` by number (below 100; null frees one; 1 is the catalog) and the
 * `kind` of its cross-references: "table", "stream" or "hybrid". With `listsPacked`, a hybrid's
 * table calls the objects in its streams free.
 */
export function rawPdf(...revisions) {
  let [text, size, previous] = ["%PDF-1.5\n", 100, ""];
  for (const { objects, kind = "table", listsPacked } of revisions) {
    const rows = [[0, 0, 0, 0]];
    const put = (number, body) => {
      rows.push([number, 1, text.length, 0]);
      text += `${number} 0 obj\n${typeof body === "function" ? body() : body}\nendobj\n`;
    };
    let [header, packed, count] = ["", "", 0];
    for (const [key, body] of Object.entries(objects)) {
      if (body === null) rows.push([+key, 0, 0, 0]);
      else if (kind === "table" || key === "1" || body.endsWith("endstream")) put(+key, body);
      else {
        rows.push([+key, 2, size, count++]);
        header += `${key} ${packed.length} `;
        packed += `${body}\n`;
      }
    }
    if (count)
      put(size++, stream(header + packed, `/Type /ObjStm /N ${count} /First ${header.length}`));

    let start = text.length;
    let trailer = `/Root 1 0 R /Size ${kind === "table" ? size : size + 1} ${previous}`;
    if (kind !== "table") put(size++, () => xrefStream(rows, trailer));
    if (kind === "hybrid") trailer += ` /XRefStm ${start}`;
    if (kind !== "stream") {
      if (rows.at(-1)[0] < size - 1 && !previous) rows.push([size - 1, 0]);
      const line = ([number, type, where]) =>
        `${number} 1\n${type === 1 ? `${padded(where, 10)} 00000 n` : "0000000000 65535 f"} \n`;
      start = text.length;
      text += `xref\n${rows
        .filter(([, type]) => type !== 2 || listsPacked)
        .map(line)
        .join("")}trailer\n<< ${trailer} >>\n`;
    }
    text += `startxref\n${start}\n%%EOF\n`;
    previous = `/Prev ${start}`;
  }
  return Buffer.from(text.trimEnd(), "latin1");
}

export const HELVETICA = "/Font << /F << /Type /Font /Subtype /Type1 /BaseFont /Helvetica >> >>";

export const words = (text) => `BT /F 14 Tf 100 200 Td (${text}) Tj ET`;

/** Objects for pages of 300×400 points that inherit object 3 as their resources. Page n is 10 + 2n. */
export function pagesOf(pages, { catalog = "", resources = HELVETICA } = {}) {
  const kids = pages.map((_, at) => `${10 + 2 * at} 0 R`).join(" ");
  const objects = {
    1: `<< /Type /Catalog /Pages 2 0 R ${catalog} >>`,
    2: `<< /Type /Pages /Kids [${kids}] /Count ${pages.length} /MediaBox [0 0 300 400] /Resources 3 0 R >>`,
    3: `<< ${resources} >>`,
  };
  pages.forEach(({ content = "", entries = "" }, at) => {
    objects[10 + 2 * at] =
      `<< /Type /Page /Parent 2 0 R /Contents ${11 + 2 * at} 0 R ${entries} >>`;
    objects[11 + 2 * at] = stream(content);
  });
  return objects;
}

export const simplePdf = (pages, options) => rawPdf({ objects: pagesOf(pages, options) });

/** The file as qpdf writes it with these options. */
export const throughQpdf = (file, ...options) =>
  execFileSync("qpdf", ["--warning-exit-0", "--no-warn", ...options, file, "-"], {
    maxBuffer: 2 ** 28,
  });

/** Two blank pages, with the form of a digital signature. */
export const signedPdf = rawPdf({
  objects: {
    ...pagesOf([{ entries: "/Annots [4 0 R]" }, {}], {
      catalog: "/AcroForm << /Fields [4 0 R] /SigFlags 3 >>",
    }),
    4: "<< /Subtype /Widget /Rect [0 0 0 0] /FT /Sig /T (officer) /V 5 0 R >>",
    5: "<< /Type /Sig /Filter /Adobe.PPKLite /ByteRange [0 9 19 9] /Contents <3082> >>",
  },
});
