import * as v from "valibot";
import { Refusal } from "../../utils/common/refusal.js";
import { idOfKey, kindOf } from "../../utils/records/keys.js";
import { receiveRecord } from "../../utils/records/receive.js";
import { StampedRecord } from "../../utils/schemas/record.js";
import { RECORD_COLUMNS, recordOf } from "./rows.js";

export const MAX_ACCOUNT_BYTES = 200 * 1024 * 1024;

const bytesOf = (row) => (row ? Buffer.byteLength(row.key + row.value) : 0);

/** Returns the function that stores one batch. Call it inside a transaction. */
export function createSyncWriter({ db, clock }) {
  const accountOf = db.prepare(`
    SELECT sync_cursor AS cursor, stored_bytes AS bytes, last_restamped_batch AS lastRestampedBatch
    FROM sessions JOIN accounts ON accounts.id = account_id WHERE token_hash = ?`);
  const find = db.prepare(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE account_id = ? AND key = ?`,
  );
  const put = db.prepare(
    "INSERT OR REPLACE INTO records VALUES (?, ?, ?, ?, ?, ?)",
  );
  const advance = db.prepare(
    "UPDATE accounts SET sync_cursor = ?, stored_bytes = ? WHERE id = ?",
  );
  const noteRestamp = db.prepare(
    "UPDATE sessions SET last_restamped_batch = ? WHERE token_hash = ?",
  );
  const countAdoption = db.prepare(`
    INSERT OR IGNORE INTO adoptions
    SELECT id, @accountId FROM lifestyles WHERE id = @id AND creator_id != @accountId AND version > 0`);

  return ({ accountId, tokenHash }, { batch, records }) => {
    const now = clock.now();
    const before = accountOf.get(tokenHash);
    if (!before) throw new Refusal("unauthorized");
    // Ordinary stamps put late and repeated batches in order. Stamps that were pulled back cannot.
    const isReplay = batch <= before.lastRestampedBatch;
    const corrections = [];
    const refused = [];
    let { cursor, bytes } = before;

    for (const sent of records) {
      const { success, output: incoming } = v.safeParse(StampedRecord, sent, {
        abortEarly: true,
      });
      if (!success) {
        refused.push({ key: sent.key, code: "invalid_record" });
        continue;
      }
      const { key } = incoming;
      const row = find.get(accountId, key);
      const { kept, isNew, isRestamped, isAsSent } = receiveRecord(
        row && recordOf(row),
        incoming,
        { now, isReplay },
      );
      if (isNew) {
        const value = JSON.stringify(kept.value);
        const growth = bytesOf({ key, value }) - bytesOf(row);
        if (growth > 0 && bytes + growth > MAX_ACCOUNT_BYTES) {
          refused.push({ key, code: "account_full" });
          continue;
        }
        bytes += growth;
        // Following the clock keeps new cursors above old ones, even after a restore from backup.
        cursor = Math.max(cursor + 1, now);
        put.run(accountId, key, cursor, kept.updatedAt, kept.device, value);
        if (isRestamped && batch !== undefined)
          noteRestamp.run(batch, tokenHash);
        if (kindOf(key) === "lifestyle" && kept.value)
          countAdoption.run({ accountId, id: idOfKey(key) });
      }
      if (!isAsSent) corrections.push(kept);
    }

    if (cursor !== before.cursor) advance.run(cursor, bytes, accountId);
    return { previousCursor: before.cursor, cursor, corrections, refused };
  };
}
