-- The large columns come last, so that a list never reads them.
CREATE TABLE lifestyles (
  id TEXT PRIMARY KEY,
  creator_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  status TEXT NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'published', 'withdrawn')),
  -- Hiding is apart from status, so that nothing a creator does can undo it.
  hidden_reason TEXT,
  -- The order of first publication.
  position INTEGER UNIQUE,
  version INTEGER NOT NULL DEFAULT 0,
  adopt_count INTEGER NOT NULL DEFAULT 0,
  edited_at INTEGER NOT NULL,
  published_at INTEGER,
  summary TEXT,
  content TEXT,
  draft TEXT NOT NULL
) STRICT;
CREATE INDEX lifestyles_by_creator ON lifestyles (creator_id);
CREATE INDEX lifestyles_by_publication ON lifestyles (published_at);
CREATE INDEX hidden_lifestyles ON lifestyles (published_at) WHERE hidden_reason IS NOT NULL;

-- What the Store shows: a row for each tag of a visible lifestyle, and one with the tag ''.
CREATE TABLE listings (
  tag TEXT NOT NULL,
  position INTEGER NOT NULL REFERENCES lifestyles (position) ON DELETE CASCADE,
  adopt_count INTEGER NOT NULL,
  PRIMARY KEY (tag, position)
) STRICT, WITHOUT ROWID;
CREATE INDEX listings_by_adoptions ON listings (tag, adopt_count, position);
CREATE INDEX listings_by_position ON listings (position);

-- The rowid is the position. Words arrive folded and split, so the plainest tokenizer serves.
CREATE VIRTUAL TABLE listing_words USING fts5 (
  words, content = '', contentless_delete = 1, tokenize = 'ascii', detail = 'none', prefix = '1 2 3'
);

CREATE TRIGGER forget_words AFTER DELETE ON listings WHEN old.tag = '' BEGIN
  DELETE FROM listing_words WHERE rowid = old.position;
END;

CREATE TABLE adoptions (
  lifestyle_id TEXT NOT NULL REFERENCES lifestyles ON DELETE CASCADE,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  PRIMARY KEY (lifestyle_id, account_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX adoptions_by_account ON adoptions (account_id);

CREATE TRIGGER count_adoption AFTER INSERT ON adoptions BEGIN
  UPDATE lifestyles SET adopt_count = adopt_count + 1 WHERE id = new.lifestyle_id;
END;

CREATE TRIGGER uncount_adoption AFTER DELETE ON adoptions BEGIN
  UPDATE lifestyles SET adopt_count = adopt_count - 1 WHERE id = old.lifestyle_id;
END;

CREATE TRIGGER rank_listings AFTER UPDATE OF adopt_count ON lifestyles BEGIN
  UPDATE listings SET adopt_count = new.adopt_count WHERE position = new.position;
END;

CREATE TABLE reports (
  lifestyle_id TEXT NOT NULL REFERENCES lifestyles ON DELETE CASCADE,
  account_id INTEGER NOT NULL REFERENCES accounts ON DELETE CASCADE,
  reason TEXT NOT NULL,
  PRIMARY KEY (lifestyle_id, account_id)
) STRICT, WITHOUT ROWID;
CREATE INDEX reports_by_account ON reports (account_id);
