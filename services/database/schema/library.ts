// Format 1: documents, their pages and folders, the settings, and files that await removal.

export const LIBRARY_TABLES = `
CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL) STRICT;

CREATE TABLE looseFiles (path TEXT PRIMARY KEY) STRICT;

CREATE TABLE folders (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  nameKey TEXT NOT NULL UNIQUE
) STRICT;

CREATE TABLE documents (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  nameKey TEXT NOT NULL UNIQUE,
  docDate TEXT NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('scan', 'import')),
  filePath TEXT NOT NULL,
  pageCount INTEGER NOT NULL,
  ocrState TEXT NOT NULL CHECK (ocrState IN ('none', 'running', 'done', 'failed')),
  ocrLanguages TEXT NOT NULL,
  sizeBytes INTEGER NOT NULL,
  thumbPath TEXT NOT NULL,
  signed INTEGER NOT NULL,
  folderId TEXT REFERENCES folders ON DELETE SET NULL,
  favourite INTEGER NOT NULL,
  lastPage INTEGER NOT NULL
) STRICT;
CREATE INDEX documentsByDate ON documents (docDate, createdAt);
CREATE INDEX documentsByFolder ON documents (folderId);
CREATE INDEX documentsByOcrState ON documents (ocrState);

CREATE TABLE pages (
  id TEXT PRIMARY KEY,
  documentId TEXT NOT NULL REFERENCES documents ON DELETE CASCADE,
  "index" INTEGER NOT NULL,
  imagePath TEXT,
  rotation INTEGER NOT NULL CHECK (rotation IN (0, 90, 180, 270)),
  width REAL NOT NULL,
  height REAL NOT NULL,
  edited INTEGER NOT NULL,
  picture TEXT,
  footer INTEGER NOT NULL,
  plain INTEGER NOT NULL
) STRICT;
CREATE INDEX pagesByDocument ON pages (documentId, "index");
`;
