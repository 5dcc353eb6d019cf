export const CREATE_DIAGNOSTICS: string[] = [
  `CREATE TABLE logEntries (
    id INTEGER PRIMARY KEY,
    at TEXT NOT NULL,
    event TEXT NOT NULL,
    detail TEXT NOT NULL
  )`,
];
