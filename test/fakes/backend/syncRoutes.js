import * as v from "valibot";
import { MAX_BATCH_RECORDS } from "../../../constants/limits.js";
import { checked } from "../../../server/http/errors.js";
import { Refusal } from "../../../utils/common/refusal.js";
import { isHistoryKey } from "../../../utils/records/keys.js";
import { receiveRecord } from "../../../utils/records/receive.js";
import { PullQuery, PushRequest } from "../../../utils/schemas/api.js";
import { StampedRecord } from "../../../utils/schemas/record.js";

const PAGE_SIZE = 100;

function storeBatch(session, { batch, records }, now) {
  const { account } = session;
  const isReplay = batch <= session.lastRestampedBatch;
  const receipt = {
    previousCursor: account.cursor,
    corrections: [],
    refused: [],
  };

  for (const record of records) {
    if (!v.is(StampedRecord, record)) {
      receipt.refused.push({ key: record.key, code: "invalid_record" });
      continue;
    }
    const result = receiveRecord(account.rows.get(record.key)?.record, record, {
      now,
      isReplay,
    });
    if (result.isNew) {
      account.cursor += 1;
      account.rows.set(record.key, {
        record: result.kept,
        cursor: account.cursor,
      });
      if (result.isRestamped) session.lastRestampedBatch = batch;
    }
    if (!result.isAsSent) receipt.corrections.push(result.kept);
  }
  return { ...receipt, cursor: account.cursor };
}

export const createSyncRoutes = ({ clock }) => ({
  "PUT /sync": ({ requireSession, body }) => {
    const session = requireSession();
    const request = checked(PushRequest, body);
    if (request.records.length > MAX_BATCH_RECORDS)
      throw new Refusal("too_many_records");
    return Response.json(storeBatch(session, request, clock.now()));
  },

  "GET /sync": ({ requireSession, query }) => {
    const { account } = requireSession();
    const { cursor } = checked(PullQuery, query);
    if (cursor > account.cursor) throw new Refusal("cursor_ahead");
    const newerRows = [...account.rows.values()]
      .filter((row) => row.cursor > cursor)
      .sort((first, second) => first.cursor - second.cursor);
    const pageRows = newerRows.slice(0, PAGE_SIZE);
    return Response.json({
      records: pageRows.map(({ record }) => record),
      cursor: pageRows.at(-1)?.cursor ?? cursor,
      more: newerRows.length > PAGE_SIZE,
    });
  },

  // Returns only the plan. The real server adds totals and the current month as an optimisation.
  "GET /sync/start": ({ requireSession }) => {
    const records = [...requireSession().account.rows.values()].map(
      ({ record }) => record,
    );
    return Response.json({
      records: records.filter(({ key }) => !isHistoryKey(key)),
      totals: {},
      recordCount: records.length,
    });
  },
});
