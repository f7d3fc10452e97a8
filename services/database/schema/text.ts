// Format 1: each page's readings, the search index over them, and the pages that wait to be read.

export const TEXT_TABLES = `
CREATE TABLE pageTexts (
  pageId TEXT PRIMARY KEY REFERENCES pages ON DELETE CASCADE,
  sound INTEGER NOT NULL,
  recognised INTEGER NOT NULL,
  correctedText TEXT,
  correctedLines TEXT NOT NULL,
  layer TEXT NOT NULL
) STRICT;

CREATE TABLE ocrBlocks (
  id TEXT PRIMARY KEY DEFAULT (lower(printf('%s-%s-4%.3s-8%.3s-%s', hex(randomblob(4)),
    hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(2)), hex(randomblob(6))))),
  pageId TEXT NOT NULL REFERENCES pageTexts ON DELETE CASCADE,
  text TEXT NOT NULL,
  x REAL NOT NULL,
  y REAL NOT NULL,
  w REAL NOT NULL,
  h REAL NOT NULL,
  lang TEXT NOT NULL,
  confidence REAL NOT NULL,
  lines TEXT NOT NULL
) STRICT;
CREATE INDEX ocrBlocksByPage ON ocrBlocks (pageId);

-- Gives a page its row number in both full-text tables, which can have no foreign key.
CREATE TABLE indexedPages (
  entry INTEGER PRIMARY KEY,
  pageId TEXT NOT NULL UNIQUE REFERENCES pageTexts ON DELETE CASCADE,
  documentId TEXT NOT NULL
) STRICT;

-- The text is folded already. secure-delete takes a removed row's words out of the index at once.
CREATE VIRTUAL TABLE searchIndex
  USING fts5 (pageId UNINDEXED, text, tokenize = 'trigram case_sensitive 1', columnsize = 0);
INSERT INTO searchIndex (searchIndex, rank) VALUES ('secure-delete', 1);

-- Each Devanagari word behind its sound key, so that words that sound alike sort together.
CREATE VIRTUAL TABLE soundIndex USING fts5 (words, tokenize = ascii, detail = none, columnsize = 0);
INSERT INTO soundIndex (soundIndex, rank) VALUES ('secure-delete', 1);
CREATE VIRTUAL TABLE soundWords USING fts5vocab (soundIndex, row);

CREATE TRIGGER forgetIndexedPage AFTER DELETE ON indexedPages BEGIN
  DELETE FROM searchIndex WHERE rowid = old.entry;
  DELETE FROM soundIndex WHERE rowid = old.entry;
END;

CREATE TABLE readingQueue (
  ticket INTEGER PRIMARY KEY AUTOINCREMENT,
  pageId TEXT NOT NULL UNIQUE REFERENCES pages ON DELETE CASCADE,
  ocr TEXT NOT NULL CHECK (ocr IN ('never', 'ifNeeded', 'again', 'afresh')),
  asked INTEGER NOT NULL,
  stopped INTEGER NOT NULL DEFAULT 0,
  tries INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE VIEW unreadPages AS
  SELECT pages.*, pageId IS NULL AND imagePath IS NULL AS lacksLayer
  FROM pages LEFT JOIN pageTexts ON pageId = pages.id
  WHERE pageId IS NULL OR NOT (sound OR recognised OR correctedText IS NOT NULL);
`;
