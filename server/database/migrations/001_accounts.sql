-- Columns ending in _ms hold milliseconds since the epoch. Other times are ISO 8601 text.

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  -- NULL when a platform sign-in gave no verified address.
  email TEXT UNIQUE,
  is_email_verified INTEGER NOT NULL,
  password_hash TEXT,
  display_name TEXT,
  locale TEXT NOT NULL,
  created_at TEXT NOT NULL,
  -- The highest `sequence` given to a record of this user.
  change_sequence INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE sessions (
  token_hash BLOB PRIMARY KEY,
  -- NULL once the account is deleted, which tells its other devices to wipe their data.
  user_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  expires_at_ms INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE identities (
  provider TEXT NOT NULL,
  subject TEXT NOT NULL,
  user_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  refresh_token TEXT,
  PRIMARY KEY (provider, subject)
) STRICT;
CREATE INDEX identities_by_user ON identities (user_id);

CREATE TABLE password_resets (
  user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  code_hash BLOB NOT NULL,
  expires_at_ms INTEGER NOT NULL,
  try_count INTEGER NOT NULL DEFAULT 0
) STRICT;
