CREATE TABLE tests (
  id TEXT PRIMARY KEY,
  catalogue_index INTEGER NOT NULL
) STRICT;

-- Every published revision is kept, so that an attempt of any version can be scored.
CREATE TABLE test_packs (
  test_id TEXT NOT NULL REFERENCES tests (id),
  revision INTEGER NOT NULL,
  version INTEGER NOT NULL,
  pack_json TEXT NOT NULL,
  PRIMARY KEY (test_id, revision)
) STRICT;

CREATE TABLE articles (
  id TEXT PRIMARY KEY,
  published_at TEXT NOT NULL,
  article_json TEXT NOT NULL
) STRICT;

-- One row. Each publish raises it, which invalidates the content cache of a running server.
CREATE TABLE content_state (generation INTEGER NOT NULL) STRICT;
INSERT INTO content_state (generation) VALUES (0);
