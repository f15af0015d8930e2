import { setImmediate as letOthersRun } from "node:timers/promises";
import { MAX_BODY_BYTES } from "../../constants/limits.js";
import { groupBy } from "../../utils/common/collections.js";
import { Refusal } from "../../utils/common/refusal.js";
import { dayLogOf } from "../../utils/progress/dayLog.js";
import { tallyOf, withTally } from "../../utils/progress/tally.js";
import { dateOfKey } from "../../utils/records/keys.js";
import { addDays, monthOf, utcDateOf } from "../../utils/time/dates.js";
import { createCursorValidator } from "./cursorValidator.js";
import { RECORD_COLUMNS, recordOf } from "./rows.js";

const PAGE_RECORDS = 1000;
// History keys start with a digit and plan keys with a letter.
const AFTER_HISTORY = ":";
const AFTER_ALL = "~";

export function createSyncReader({ db, clock }) {
  const isIssuedCursor = createCursorValidator({ db, clock });
  const since = db.prepare(
    `SELECT ${RECORD_COLUMNS}, cursor FROM records WHERE account_id = ? AND cursor > ? ORDER BY cursor`,
  );
  const between = db.prepare(
    `SELECT ${RECORD_COLUMNS} FROM records WHERE account_id = ? AND key >= ? AND key < ?`,
  );
  const firstKey = db
    .prepare(
      "SELECT min(key) FROM records WHERE account_id = ? AND key >= ? AND key < ?",
    )
    .pluck();
  const count = db
    .prepare("SELECT count(*) FROM records WHERE account_id = ?")
    .pluck();

  /** A month at a time, so that ten years neither fill the memory nor hold up other requests. */
  async function totalsOf(accountId) {
    const totals = {};
    let key = firstKey.get(accountId, "", AFTER_HISTORY);
    while (key) {
      const afterMonth = monthOf(key) + AFTER_ALL;
      const days = groupBy(
        between.all(accountId, key, afterMonth).map(recordOf),
        (record) => dateOfKey(record.key),
      );
      Object.assign(
        totals,
        [...days].reduce(
          (month, [date, records]) =>
            withTally(month, date, tallyOf(dayLogOf(records))),
          {},
        ),
      );
      await letOthersRun();
      key = firstKey.get(accountId, afterMonth, AFTER_HISTORY);
    }
    return totals;
  }

  return {
    page(accountId, cursor) {
      if (!isIssuedCursor(accountId, cursor)) throw new Refusal("cursor_ahead");
      const page = { records: [], cursor, more: false };
      let size = 0;
      for (const row of since.iterate(accountId, cursor)) {
        if (page.records.length === PAGE_RECORDS || size > MAX_BODY_BYTES)
          return { ...page, more: true };
        page.records.push(recordOf(row));
        page.cursor = row.cursor;
        size += row.value.length;
      }
      return page;
    },

    /** Enough for a new phone to be usable: the plan, the current month in any zone, and every day's totals. */
    async start(accountId) {
      const totals = await totalsOf(accountId);
      const currentMonth = monthOf(addDays(utcDateOf(clock.now()), -3));
      return {
        records: between.all(accountId, currentMonth, AFTER_ALL).map(recordOf),
        totals,
        recordCount: count.get(accountId),
      };
    },
  };
}
