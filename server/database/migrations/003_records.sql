-- `stamp` orders conflicting writes to a record. `sequence` orders a user's changes for GET /sync.

CREATE TABLE attempts (
  -- A compact key for `answers`, by far the largest table.
  attempt_key INTEGER PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  test_id TEXT NOT NULL REFERENCES tests (id),
  test_version INTEGER NOT NULL,
  status TEXT NOT NULL,
  started_at TEXT NOT NULL,
  completed_at TEXT,
  is_begun_under_premium INTEGER NOT NULL,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  UNIQUE (user_id, id)
) STRICT;
CREATE INDEX attempts_by_sequence ON attempts (user_id, sequence);

CREATE TABLE answers (
  attempt_key INTEGER NOT NULL REFERENCES attempts (attempt_key) ON DELETE CASCADE,
  item_order INTEGER NOT NULL,
  value INTEGER NOT NULL,
  answered_at_ms INTEGER NOT NULL,
  PRIMARY KEY (attempt_key, item_order)
) STRICT, WITHOUT ROWID;

CREATE TABLE results (
  user_id TEXT NOT NULL,
  id TEXT NOT NULL,
  attempt_id TEXT NOT NULL,
  visual_url TEXT,
  is_ai_generated INTEGER,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  -- The Result as scored, which never changes.
  result_json TEXT NOT NULL,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, attempt_id),
  FOREIGN KEY (user_id, attempt_id) REFERENCES attempts (user_id, id) ON DELETE CASCADE
) STRICT;
CREATE INDEX results_by_sequence ON results (user_id, sequence);

CREATE TABLE short_progress (
  user_id TEXT NOT NULL,
  result_id TEXT NOT NULL,
  short_id TEXT NOT NULL,
  completed_at TEXT NOT NULL,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  PRIMARY KEY (user_id, result_id, short_id),
  FOREIGN KEY (user_id, result_id) REFERENCES results (user_id, id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
CREATE INDEX short_progress_by_sequence ON short_progress (user_id, sequence);

CREATE TABLE goals (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  title TEXT NOT NULL,
  category TEXT NOT NULL,
  -- No foreign key: a goal can arrive before its result.
  source_result_id TEXT,
  source_short_id TEXT,
  target_per_week INTEGER NOT NULL,
  reminder_days_json TEXT NOT NULL,
  reminder_time TEXT NOT NULL,
  status TEXT NOT NULL,
  created_at TEXT NOT NULL,
  is_deleted INTEGER NOT NULL,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  PRIMARY KEY (user_id, id)
) STRICT;
CREATE INDEX goals_by_sequence ON goals (user_id, sequence);

CREATE TABLE check_ins (
  user_id TEXT NOT NULL,
  goal_id TEXT NOT NULL,
  date TEXT NOT NULL,
  is_done INTEGER NOT NULL,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  PRIMARY KEY (user_id, goal_id, date),
  FOREIGN KEY (user_id, goal_id) REFERENCES goals (user_id, id) ON DELETE CASCADE
) STRICT, WITHOUT ROWID;
CREATE INDEX check_ins_by_sequence ON check_ins (user_id, sequence);

CREATE TABLE notes (
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  area_id TEXT NOT NULL,
  result_ids_json TEXT NOT NULL,
  text TEXT NOT NULL,
  is_ai_generated INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  is_saved INTEGER NOT NULL,
  is_deleted INTEGER NOT NULL,
  stamp INTEGER NOT NULL,
  sequence INTEGER NOT NULL,
  PRIMARY KEY (user_id, id)
) STRICT;
CREATE INDEX notes_by_sequence ON notes (user_id, sequence);
