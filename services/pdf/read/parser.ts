// pdf-lib's parser, made to work on a small window of a file: it stops short of a stream's data.
import { arrayAsString, type PDFDict, PDFName, PDFParser, toCharCode } from "pdf-lib";

import { Refusal } from "@/core/jobs";

/** The file is encrypted or breaks the rules. We guess at nothing: PDFium rewrites it first. */
export class Unsound extends Refusal {
  constructor() {
    super("export.damaged");
  }
}

/** Runs a step of pdf-lib's, whose every error means that the bytes are not what they should be. */
export function soundly<Result>(step: () => Result): Result {
  try {
    return step();
  } catch {
    throw new Unsound();
  }
}

/** Gives undefined where the file is at fault, and lets any other failure through. */
export function ifSound<Result>(work: Promise<Result>): Promise<Result | undefined> {
  return work.catch((error) => (error instanceof Unsound ? undefined : Promise.reject(error)));
}

/** 7.3.5 allows #e0 as well as #E0. pdf-lib would write the first back as another name. */
export function nameOf(written: string): PDFName {
  return PDFName.of(written.replace(/#[\da-f]{2}/gi, (code) => code.toUpperCase()));
}

export class Parser extends PDFParser {
  offset(): number {
    return this.bytes.offset();
  }

  /** Where the next token begins. */
  skipSpace(): number {
    this.skipWhitespaceAndComments();
    return this.offset();
  }

  /** Passes over these very characters, if they come next. */
  takes(text: string): boolean {
    return this.matchKeyword([...text].map(toCharCode));
  }

  keyword(word: string): boolean {
    this.skipSpace();
    return this.takes(word);
  }

  integer(): number {
    this.skipSpace();
    return this.parseRawInt();
  }

  protected override parseDictOrStream(): PDFDict {
    return this.parseDict();
  }

  protected override parseName(): PDFName {
    const start = this.offset() + 1;
    const name = super.parseName();
    if (!name.asString().includes("#")) return name;
    return nameOf(arrayAsString(this.bytes.slice(start, this.offset())));
  }
}
