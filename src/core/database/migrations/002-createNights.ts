export const CREATE_NIGHTS: string[] = [
  // bookId has no foreign key, because a night outlives its book.
  `CREATE TABLE nights (
    id TEXT PRIMARY KEY NOT NULL,
    nightDate TEXT NOT NULL,
    state TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT,
    bookId TEXT NOT NULL,
    sleepOnsetAt TEXT,
    sleepOnsetPositionSec REAL,
    pausedAt TEXT,
    pausedPositionSec REAL,
    pauseReason TEXT,
    rewindOfferState TEXT NOT NULL,
    rewindPrevPositionSec REAL
  )`,

  `CREATE TABLE heartRateSamples (
    nightId TEXT NOT NULL REFERENCES nights (id) ON DELETE CASCADE,
    at TEXT NOT NULL,
    bpm INTEGER NOT NULL,
    PRIMARY KEY (nightId, at)
  ) WITHOUT ROWID`,
];
