import { Router } from "express";
import { MAX_BATCH_RECORDS } from "../../constants/limits.js";
import { Refusal } from "../../utils/common/refusal.js";
import { PullQuery, PushRequest } from "../../utils/schemas/api.js";
import { HOUR_MS } from "../../utils/time/minutes.js";
import { checked } from "../http/errors.js";
import { createGroupCommit } from "./groupCommit.js";
import { createSyncReader } from "./reader.js";
import { createSyncWriter } from "./writer.js";

export function syncRoutes(context) {
  const { db, guards, ration } = context;
  const reader = createSyncReader(context);
  const storeBatch = createSyncWriter(context);
  const commit = createGroupCommit(db);
  const starts = ration("start", { limit: 30, windowMs: HOUR_MS });

  return Router()
    .put("/sync", guards.member, async ({ session, body }, response) => {
      if (
        Array.isArray(body?.records) &&
        body.records.length > MAX_BATCH_RECORDS
      )
        throw new Refusal("too_many_records");
      const batch = checked(PushRequest, body);
      response.json(await commit(() => storeBatch(session, batch)));
    })
    .get("/sync", guards.member, ({ session, query }, response) => {
      response.json(
        reader.page(session.accountId, checked(PullQuery, query).cursor),
      );
    })
    .get("/sync/start", guards.member, async ({ session }, response) => {
      starts.spend(session.accountId);
      response.json(await reader.start(session.accountId));
    });
}
