/** `MIGRATIONS[n]` upgrades `user_version` n to n + 1. Never edit a released migration. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE folders (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    parentId TEXT REFERENCES folders (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('local', 'linked')),
    bookmark TEXT,
    relativePath TEXT,
    available INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX foldersByParent ON folders (parentId);

  CREATE TABLE mediaItems (
    id TEXT PRIMARY KEY NOT NULL,
    folderId TEXT NOT NULL REFERENCES folders (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    fileName TEXT NOT NULL,
    fileUri TEXT NOT NULL,
    mediaType TEXT NOT NULL CHECK (mediaType IN ('audio', 'video')),
    durationMs INTEGER,
    sizeBytes INTEGER NOT NULL,
    linked INTEGER NOT NULL,
    available INTEGER NOT NULL,
    downloaded INTEGER NOT NULL,
    sortIndex INTEGER NOT NULL,
    lastPositionMs INTEGER NOT NULL,
    lastSentenceIndex INTEGER NOT NULL,
    sentenceCount INTEGER NOT NULL,
    hasWaveform INTEGER NOT NULL,
    segStatus TEXT NOT NULL CHECK (segStatus IN ('none', 'analyzing', 'ready', 'failed')),
    segSource TEXT NOT NULL CHECK (segSource IN ('auto', 'subtitle', 'manual')),
    sensitivity INTEGER NOT NULL,
    minPauseMs INTEGER NOT NULL,
    createdAt TEXT NOT NULL,
    lastPlayedAt TEXT,
    finishedAt TEXT
  );
  CREATE INDEX mediaItemsByFolder ON mediaItems (folderId);

  CREATE TABLE linkExclusions (
    rootFolderId TEXT NOT NULL REFERENCES folders (id) ON DELETE CASCADE,
    relativePath TEXT NOT NULL,
    fileName TEXT,
    sizeBytes INTEGER,
    PRIMARY KEY (rootFolderId, relativePath)
  ) WITHOUT ROWID;

  CREATE TABLE sentences (
    itemId TEXT NOT NULL REFERENCES mediaItems (id) ON DELETE CASCADE,
    sentenceIndex INTEGER NOT NULL,
    id TEXT GENERATED ALWAYS AS (itemId || ':' || sentenceIndex) VIRTUAL,
    startMs INTEGER NOT NULL,
    endMs INTEGER NOT NULL,
    text TEXT,
    PRIMARY KEY (itemId, sentenceIndex)
  ) WITHOUT ROWID;

  CREATE TABLE waveforms (
    itemId TEXT PRIMARY KEY NOT NULL REFERENCES mediaItems (id) ON DELETE CASCADE,
    bucketMs INTEGER NOT NULL,
    peaks BLOB NOT NULL
  );

  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    trialStartedAt TEXT NOT NULL,
    unlocked INTEGER NOT NULL,
    lastVerifiedAt TEXT
  );
  `,
  // Stars and recordings are keyed by media time, so that replacing sentences loses none.
  `
  CREATE TABLE stars (
    itemId TEXT NOT NULL REFERENCES mediaItems (id) ON DELETE CASCADE,
    timeMs INTEGER NOT NULL,
    PRIMARY KEY (itemId, timeMs)
  ) WITHOUT ROWID;

  CREATE TABLE recordings (
    id TEXT PRIMARY KEY NOT NULL,
    itemId TEXT NOT NULL REFERENCES mediaItems (id) ON DELETE CASCADE,
    timeMs INTEGER NOT NULL,
    fileUri TEXT NOT NULL,
    durationMs INTEGER NOT NULL,
    bucketMs INTEGER NOT NULL,
    peaks BLOB NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX recordingsByItem ON recordings (itemId);
  `,
  `
  ALTER TABLE mediaItems ADD COLUMN seekAccuracy TEXT NOT NULL DEFAULT 'unchecked'
    CHECK (seekAccuracy IN ('unchecked', 'exact', 'inexact', 'acknowledged'));
  `,
];
