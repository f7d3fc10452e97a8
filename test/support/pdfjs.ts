// pdf.js as a second opinion on text. It is an ES module, and so runs in a process of its own.
import { execFileSync } from "node:child_process";

const SCRIPT = `
  const { getDocument } = await import("pdfjs-dist/legacy/build/pdf.mjs");
  const pdf = await getDocument({ url: process.argv[1], verbosity: 0 }).promise;
  const { items } = await (await pdf.getPage(1)).getTextContent();
  console.log(items.map(({ str, hasEOL }) => str + (hasEOL ? " " : "")).join(""));`;

/** The words of the first page. */
export const pdfjsWords = (file) =>
  execFileSync(process.execPath, ["--input-type=module", "-e", SCRIPT, file])
    .toString()
    .match(/\S+/g);
