// Format 1: the pages of a scan that is not saved yet. types/draft.ts says what each column holds.

export const DRAFT_TABLES = `
CREATE TABLE draftPages (
  id TEXT PRIMARY KEY,
  documentId TEXT,
  slot TEXT NOT NULL UNIQUE,
  position INTEGER NOT NULL,
  removed INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('paper', 'card', 'saved')),
  cleaned INTEGER NOT NULL,
  photoPath TEXT NOT NULL,
  photoSize TEXT,
  halfPath TEXT,
  photoBytes INTEGER NOT NULL,
  recipe TEXT NOT NULL,
  chosen TEXT NOT NULL,
  foundCorners TEXT,
  blurred INTEGER NOT NULL,
  steps TEXT NOT NULL,
  drawing TEXT,
  encoded TEXT
) STRICT;
`;
