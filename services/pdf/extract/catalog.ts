// What a copy of some pages keeps of each document's catalog (7.7.2): its layers and its form.
import { PDFArray, PDFBool, PDFDict, PDFHexString, type PDFObject } from "pdf-lib";

import type { Part } from "./parts";
import type { Reader } from "../read/reader";
import type { Stored } from "../read/source";
import { dictOf, itemsOf, pick, textOf } from "../read/values";
import { changed, type Entries, make } from "../write/objects";

/** Spelled out, so that they can be joined to those of another document. */
async function listsIn(pdf: Reader, holder: Stored | undefined, keys: string[]) {
  const lists: Partial<Record<string, PDFObject[]>> = {};
  for (const key of Object.keys(pick(holder, keys)))
    lists[key] = itemsOf(await pdf.get(holder, key));
  return lists;
}

/** 8.11.4: without these, layers that were hidden would show. */
async function keptLayers(pdf: Reader, layers: Stored): Promise<Entries> {
  const usual = await pdf.get(layers, "D");
  const lists = await listsIn(pdf, usual, ["ON", "OFF", "AS", "Order", "RBGroups", "Locked"]);
  return {
    ...(await listsIn(pdf, layers, ["OCGs"])),
    D: { ...pick(usual, ["BaseState"]), ...lists },
  };
}

async function keptForm(pdf: Reader, form: Stored, parts: Part[]): Promise<Entries | undefined> {
  const copied = new Set<PDFObject>(parts.map(({ ref }) => ref));
  const lists = await listsIn(pdf, form, ["Fields", "CO"]);
  const [Fields, CO] = [lists.Fields, lists.CO].map((all) => all?.filter((one) => copied.has(one)));
  if (!Fields?.length) return undefined;
  // LibreOffice gives the pages' shared resources, pictures and all, as the form's.
  const DR = { Font: dictOf(await pdf.get(form, "DR", "Font")) };
  const NeedAppearances = (await pdf.get(form, "NeedAppearances")) === PDFBool.True || undefined;
  return { ...pick(form, ["DA", "Q"]), Fields, CO, DR, NeedAppearances };
}

/** `parts` are those of the pages. Their labels (12.4.2) hold only while they are all `inPlace`. */
export async function keptCatalog(pdf: Reader, parts: Part[], inPlace: boolean): Promise<PDFDict> {
  const root = await pdf.get(pdf.trailer, "Root");
  const [layers, form] = [await pdf.get(root, "OCProperties"), await pdf.get(root, "AcroForm")];
  return make.obj({
    ...pick(root, inPlace ? ["Lang", "PageLabels"] : ["Lang"]),
    OCProperties: layers && (await keptLayers(pdf, layers)),
    AcroForm: form && (await keptForm(pdf, form, parts)),
  });
}

/** Lists are joined, and where two values cannot be, the first stands. */
export function joinCatalogs(first: PDFDict, second: PDFDict): PDFDict {
  const joined = second.clone();
  for (const [key, a] of first.entries()) {
    const b = second.get(key);
    if (a instanceof PDFDict && b instanceof PDFDict) joined.set(key, joinCatalogs(a, b));
    else joined.set(key, a instanceof PDFArray ? make.obj([a, b].flatMap(itemsOf)) : a);
  }
  return joined;
}

/**
 * 12.7.3.2: fields of one name share one value, so two people's copies of a form would get mixed
 * up. Gives a function that renames a document's fields if an earlier one has any of their names.
 */
export function createFieldNamer() {
  const taken = new Set<string>();

  return async (pdf: Reader, parts: Part[]): Promise<Part[]> => {
    const names = new Map<PDFObject, string>();
    for (const field of itemsOf(await pdf.get(pdf.trailer, "Root", "AcroForm", "Fields"))) {
      names.set(field, textOf(await pdf.get(field, "T")));
    }
    const clashes = (ending: string) => [...names.values()].some((one) => taken.has(one + ending));
    let ending = "";
    for (let copy = 2; clashes(ending); copy++) ending = ` (${copy})`;
    for (const name of names.values()) taken.add(name + ending);

    return parts.map((part) => {
      if (!ending || !names.has(part.ref)) return part;
      const T = PDFHexString.fromText(names.get(part.ref) + ending);
      return { ...part, object: changed(dictOf(part.object), { T }) };
    });
  };
}
