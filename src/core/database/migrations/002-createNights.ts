export const CREATE_NIGHTS: string[] = [
  // No bookId has a foreign key, because a night outlives its book.
  `CREATE TABLE nights (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL,
    nightDate TEXT NOT NULL,
    utcOffsetMin INTEGER NOT NULL,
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
    rewindPrevPositionSec REAL,
    summaryShownInState TEXT
  )`,
  "CREATE UNIQUE INDEX nightsByDate ON nights (nightDate) WHERE kind = 'night'",
  "CREATE INDEX nightsByStart ON nights (startedAt, id)",
  `CREATE INDEX openNights ON nights (startedAt)
    WHERE state <> 'ended' OR rewindOfferState = 'offered'`,

  `CREATE TABLE heartRateSamples (
    nightId TEXT NOT NULL REFERENCES nights (id) ON DELETE CASCADE,
    at TEXT NOT NULL,
    bpm INTEGER NOT NULL,
    PRIMARY KEY (nightId, at)
  ) WITHOUT ROWID`,

  `CREATE TABLE listeningSegments (
    nightId TEXT NOT NULL REFERENCES nights (id) ON DELETE CASCADE,
    "index" INTEGER NOT NULL,
    bookId TEXT NOT NULL,
    startedAt TEXT NOT NULL,
    endedAt TEXT NOT NULL,
    startPositionSec REAL NOT NULL,
    speed REAL NOT NULL,
    PRIMARY KEY (nightId, "index")
  )`,

  `CREATE TABLE nightPauses (
    nightId TEXT NOT NULL REFERENCES nights (id) ON DELETE CASCADE,
    at TEXT NOT NULL,
    reason TEXT,
    sleepOnsetAt TEXT,
    PRIMARY KEY (nightId, at)
  ) WITHOUT ROWID`,
];
