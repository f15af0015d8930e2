CREATE TABLE records (
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  key TEXT NOT NULL,
  cursor INTEGER NOT NULL,
  updated_at INTEGER NOT NULL,
  device TEXT NOT NULL,
  value TEXT NOT NULL,
  PRIMARY KEY (account_id, key)
) STRICT, WITHOUT ROWID;
CREATE INDEX records_by_cursor ON records (account_id, cursor);

-- Open intervals of cursors that this database never issued, one for each server start.
CREATE TABLE cursor_gaps (
  lower_bound INTEGER PRIMARY KEY,
  upper_bound INTEGER NOT NULL
) STRICT;
