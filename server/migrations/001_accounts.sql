CREATE TABLE accounts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  public_id TEXT NOT NULL UNIQUE,
  email TEXT NOT NULL UNIQUE,
  role TEXT NOT NULL DEFAULT 'member' CHECK (role IN ('member', 'moderator')),
  creator_name TEXT,
  sync_cursor INTEGER NOT NULL DEFAULT 0,
  stored_bytes INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE sessions (
  token_hash BLOB PRIMARY KEY,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  expires_at INTEGER NOT NULL,
  last_restamped_batch INTEGER NOT NULL DEFAULT -1
) STRICT, WITHOUT ROWID;
CREATE INDEX sessions_by_account ON sessions (account_id);
CREATE INDEX sessions_by_expiry ON sessions (expires_at);

CREATE TABLE sign_in_codes (
  email_hash BLOB PRIMARY KEY,
  code_hash BLOB NOT NULL,
  tries_left INTEGER NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- One row for each use of something that is rationed, kept until it no longer counts.
CREATE TABLE attempts (
  subject_hash BLOB NOT NULL,
  expires_at INTEGER NOT NULL
) STRICT;
CREATE INDEX attempts_by_subject ON attempts (subject_hash, expires_at);
CREATE INDEX attempts_by_expiry ON attempts (expires_at);
