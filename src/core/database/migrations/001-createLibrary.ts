export const CREATE_LIBRARY: string[] = [
  `CREATE TABLE books (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    author TEXT NOT NULL,
    source TEXT NOT NULL,
    sourceId TEXT,
    coverPath TEXT,
    durationSec REAL NOT NULL,
    speed REAL,
    createdAt TEXT NOT NULL,
    lastPlayedAt TEXT,
    finishedAt TEXT,
    UNIQUE (source, sourceId)
  )`,
  "CREATE INDEX booksByActivity ON books (COALESCE(lastPlayedAt, createdAt) DESC)",

  `CREATE TABLE chapters (
    id TEXT PRIMARY KEY NOT NULL,
    bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    title TEXT NOT NULL,
    filePath TEXT NOT NULL,
    startSec REAL NOT NULL,
    fileStartSec REAL NOT NULL,
    durationSec REAL NOT NULL,
    isAvailable INTEGER NOT NULL,
    UNIQUE (bookId, "index")
  )`,

  `CREATE TABLE progress (
    bookId TEXT PRIMARY KEY NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    chapterId TEXT NOT NULL,
    positionSec REAL NOT NULL,
    updatedAt TEXT NOT NULL
  )`,

  `CREATE TABLE bookmarks (
    id TEXT PRIMARY KEY NOT NULL,
    bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    positionSec REAL NOT NULL,
    note TEXT NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  "CREATE INDEX bookmarksByBook ON bookmarks (bookId, positionSec)",

  `CREATE TABLE positionHistory (
    id TEXT PRIMARY KEY NOT NULL,
    bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    positionSec REAL NOT NULL,
    createdAt TEXT NOT NULL
  )`,
  "CREATE INDEX positionHistoryByBook ON positionHistory (bookId)",

  `CREATE TABLE keyValues (
    key TEXT PRIMARY KEY NOT NULL,
    json TEXT NOT NULL
  )`,
];
