-- Every band label ever published, so that a result from an earlier revision can still be painted.
CREATE TABLE published_bands (
  area_id TEXT NOT NULL,
  label TEXT NOT NULL,
  band_json TEXT NOT NULL,
  PRIMARY KEY (area_id, label)
) STRICT;

-- A painting belongs to a scene and to no user. Its file is in DATA_DIR/visuals.
CREATE TABLE visuals (
  scene_key TEXT NOT NULL,
  is_ai_generated INTEGER NOT NULL,
  file_name TEXT NOT NULL,
  PRIMARY KEY (scene_key, is_ai_generated)
) STRICT, WITHOUT ROWID;

-- The most recent UTC date on which each free user was given a note.
CREATE TABLE note_usage (
  user_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  date TEXT NOT NULL,
  note_count INTEGER NOT NULL
) STRICT;
