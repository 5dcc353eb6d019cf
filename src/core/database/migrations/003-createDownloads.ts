export const CREATE_DOWNLOADS: string[] = [
  `CREATE TABLE downloadJobs (
    id TEXT PRIMARY KEY NOT NULL,
    bookId TEXT NOT NULL REFERENCES books (id) ON DELETE CASCADE,
    chapterIndex INTEGER,
    url TEXT NOT NULL,
    state TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    error TEXT
  )`,
  "CREATE INDEX downloadJobsByBook ON downloadJobs (bookId)",
  "CREATE INDEX downloadJobsByState ON downloadJobs (state, chapterIndex)",
];
