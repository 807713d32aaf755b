-- The time from the latest record change to each start of the server, both exclusive.
CREATE TABLE change_gaps (
  start_ms INTEGER PRIMARY KEY,
  end_ms INTEGER NOT NULL
) STRICT;
