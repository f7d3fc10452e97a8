// Format 1: the marks on pages, and the one signature that the user keeps.

export const ANNOTATION_TABLES = `
CREATE TABLE annotations (
  id TEXT PRIMARY KEY,
  pageId TEXT NOT NULL REFERENCES pages ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('highlight', 'underline', 'text', 'pen', 'signature')),
  rects TEXT NOT NULL,
  color TEXT NOT NULL,
  turn INTEGER CHECK (turn IN (0, 90, 180, 270)),
  text TEXT,
  fontSize INTEGER CHECK (fontSize BETWEEN 8 AND 48),
  ink TEXT,
  createdAt TEXT NOT NULL
) STRICT;
CREATE INDEX annotationsByPage ON annotations (pageId);

CREATE TABLE signature (id INTEGER PRIMARY KEY CHECK (id = 1), mark TEXT NOT NULL) STRICT;
`;
