/**
 * Returns `isIssuedCursor(accountId, cursor)`, which is false for a cursor that was issued after
 * the backup this database was restored from. Cursors follow the clock, so such a cursor lies
 * between the database's highest cursor and the time of the next server start.
 */
export function createCursorValidator({ db, clock }) {
  db.prepare(
    "INSERT OR REPLACE INTO cursor_gaps SELECT coalesce(max(sync_cursor), 0), ? FROM accounts",
  ).run(clock.now());

  const selectIssuedCursor = db.prepare(`
    SELECT 1 FROM accounts
    WHERE id = @accountId AND sync_cursor >= @cursor
      AND NOT EXISTS (SELECT 1 FROM cursor_gaps WHERE lower_bound < @cursor AND @cursor < upper_bound)`);

  return (accountId, cursor) =>
    selectIssuedCursor.get({ accountId, cursor }) !== undefined;
}
