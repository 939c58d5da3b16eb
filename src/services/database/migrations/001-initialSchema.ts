/** Columns have the names of the domain's fields. Every foreign key has an index, for cascades. */
export const INITIAL_SCHEMA = `
CREATE TABLE lessons (
  id TEXT PRIMARY KEY NOT NULL,
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 120),
  className TEXT NOT NULL,
  subject TEXT NOT NULL,
  date TEXT NOT NULL CHECK (date GLOB '[0-9][0-9][0-9][0-9]-[0-9][0-9]-[0-9][0-9]'),
  learningIntentions TEXT NOT NULL,
  targetMinutes INTEGER NOT NULL CHECK (targetMinutes > 0),
  status TEXT NOT NULL CHECK (status IN ('draft', 'taught', 'reflected')),
  strengthsSummary TEXT NOT NULL,
  actionStep TEXT NOT NULL,
  createdAt INTEGER NOT NULL,
  updatedAt INTEGER NOT NULL,
  normalizedTitle TEXT NOT NULL,
  classKey TEXT NOT NULL,
  subjectKey TEXT NOT NULL
) STRICT;
CREATE INDEX lessonsByDate ON lessons (date, createdAt, id, normalizedTitle);
CREATE INDEX lessonsByClass ON lessons (classKey, date, createdAt, id, normalizedTitle);
CREATE INDEX lessonsBySubject ON lessons (subjectKey, date, createdAt);

CREATE TABLE segments (
  id TEXT PRIMARY KEY NOT NULL,
  lessonId TEXT NOT NULL REFERENCES lessons (id) ON DELETE CASCADE,
  position INTEGER NOT NULL CHECK (position >= 0),
  title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
  plannedMinutes INTEGER NOT NULL CHECK (plannedMinutes BETWEEN 1 AND 120),
  intent TEXT,
  activity TEXT NOT NULL,
  materials TEXT NOT NULL,
  checkpointIds TEXT NOT NULL,
  teacherNotes TEXT NOT NULL
) STRICT;
CREATE INDEX segmentsByLesson ON segments (lessonId, position, plannedMinutes, intent);

CREATE TABLE teachRuns (
  id TEXT PRIMARY KEY NOT NULL,
  lessonId TEXT NOT NULL REFERENCES lessons (id) ON DELETE CASCADE,
  state TEXT NOT NULL CHECK (state IN ('running', 'paused', 'ended')),
  startedAt INTEGER NOT NULL,
  pausedAt INTEGER CHECK ((pausedAt IS NOT NULL) = (state = 'paused')),
  endedAt INTEGER CHECK ((endedAt IS NOT NULL) = (state = 'ended')),
  totalPausedMs INTEGER NOT NULL CHECK (totalPausedMs >= 0),
  lastEventAtMs INTEGER NOT NULL,
  autoAdvance INTEGER NOT NULL CHECK (autoAdvance IN (0, 1)),
  currentSegmentId TEXT REFERENCES segments (id) ON DELETE SET NULL,
  segmentEnteredAtMs INTEGER NOT NULL CHECK (segmentEnteredAtMs >= 0)
) STRICT;
CREATE UNIQUE INDEX teachRunsByLesson ON teachRuns (lessonId, state);
CREATE INDEX teachRunsBySegment ON teachRuns (currentSegmentId);
CREATE UNIQUE INDEX oneUnfinishedRun ON teachRuns ((state <> 'ended')) WHERE state <> 'ended';

CREATE TABLE segmentTimings (
  id TEXT PRIMARY KEY NOT NULL,
  runId TEXT NOT NULL REFERENCES teachRuns (id) ON DELETE CASCADE,
  segmentId TEXT NOT NULL REFERENCES segments (id) ON DELETE CASCADE,
  startedAtMs INTEGER NOT NULL CHECK (startedAtMs >= 0),
  endedAtMs INTEGER,
  plannedMinutes INTEGER NOT NULL CHECK (plannedMinutes BETWEEN 1 AND 120),
  extensionMs INTEGER NOT NULL CHECK (extensionMs >= 0),
  durationMs INTEGER NOT NULL CHECK (durationMs >= 0),
  actualSeconds INTEGER NOT NULL CHECK (actualSeconds >= 0),
  UNIQUE (runId, segmentId)
) STRICT;
CREATE INDEX segmentTimingsBySegment ON segmentTimings (segmentId);

CREATE TABLE engagementRatings (
  id TEXT PRIMARY KEY NOT NULL,
  lessonId TEXT NOT NULL REFERENCES lessons (id) ON DELETE CASCADE,
  segmentId TEXT NOT NULL UNIQUE REFERENCES segments (id) ON DELETE CASCADE,
  rating INTEGER CHECK (rating BETWEEN 1 AND 5),
  note TEXT NOT NULL,
  learningEvidence TEXT CHECK (learningEvidence IN ('majority', 'minority', 'unchecked')),
  isSkipped INTEGER NOT NULL CHECK (isSkipped = 0 OR (isSkipped = 1 AND rating IS NULL))
) STRICT;
CREATE INDEX engagementRatingsByLesson ON engagementRatings (lessonId, segmentId, rating);

CREATE TABLE barriers (
  id TEXT PRIMARY KEY NOT NULL,
  lessonId TEXT NOT NULL REFERENCES lessons (id) ON DELETE CASCADE,
  segmentId TEXT REFERENCES segments (id) ON DELETE SET NULL,
  description TEXT NOT NULL CHECK (description <> ''),
  learnersAffected TEXT NOT NULL,
  solution TEXT NOT NULL,
  checkpointIds TEXT NOT NULL,
  source TEXT NOT NULL CHECK (source IN ('manual', 'ai')),
  findingType TEXT CHECK (findingType IN ('barrier', 'illusion')),
  findingId TEXT,
  createdAt INTEGER NOT NULL,
  CHECK ((findingType IS NOT NULL) = (source = 'ai'))
) STRICT;
CREATE INDEX barriersByLesson ON barriers (lessonId, createdAt);
CREATE INDEX barriersBySegment ON barriers (segmentId);

CREATE TABLE analyses (
  id TEXT PRIMARY KEY NOT NULL,
  lessonId TEXT NOT NULL REFERENCES lessons (id) ON DELETE CASCADE,
  createdAt INTEGER NOT NULL,
  modelStatus TEXT NOT NULL CHECK (modelStatus IN ('ok', 'unavailable', 'failed')),
  findings TEXT NOT NULL,
  failedSegmentIds TEXT NOT NULL
) STRICT;
CREATE INDEX analysesByLesson ON analyses (lessonId, createdAt);

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  chimeOn INTEGER NOT NULL,
  chimeVolume REAL NOT NULL CHECK (chimeVolume BETWEEN 0 AND 1),
  chimeSound TEXT NOT NULL,
  warnChime INTEGER NOT NULL,
  autoAdvance INTEGER NOT NULL,
  notificationsOn INTEGER NOT NULL,
  hasOfferedNotifications INTEGER NOT NULL,
  colorScheme TEXT NOT NULL CHECK (colorScheme IN ('system', 'light', 'dark')),
  lastBackupAt INTEGER
) STRICT;
`;
