// Gathers the licences of the app's dependencies into assets/licences.json, for the About screen.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";

import { dependencies } from "../package.json";

/** It is linked natively, and has no file in any package. */
const ML_KIT = {
  name: "Google ML Kit",
  licence: "ML Kit Terms of Service",
  text: "Text recognition uses Google ML Kit, under the terms at https://developers.google.com/ml-kit/terms",
};

function describe(name: string) {
  const folder = `node_modules/${name}`;
  const read = (file: string) => readFileSync(`${folder}/${file}`, "utf8");
  const { license: licence, homepage = "" } = JSON.parse(read("package.json"));
  const files = readdirSync(folder).filter((file) => /^(licen[cs]e|notice)/i.test(file));
  // The files are wrapped for a terminal; a phone wraps them again.
  const text = files
    .map(read)
    .join("\n\n")
    .replace(/(?<=\S) *\r?\n *(?=\S)/g, " ")
    .trim();
  return { name, licence: String(licence), text: text || `${licence} ${homepage}` };
}

const works = [...Object.keys(dependencies).map(describe), ML_KIT];
const texts = [...new Set(works.map(({ text }) => text))];

writeFileSync(
  "assets/licences.json",
  JSON.stringify({
    works: works.map((work) => ({ ...work, text: texts.indexOf(work.text) })),
    texts,
  }),
);
