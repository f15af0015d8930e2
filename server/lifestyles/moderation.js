import { Refusal } from "../../utils/common/refusal.js";
import { createRelist } from "./listings.js";
import { SUMMARY_COLUMNS, WITH_CREATOR, summaryOf } from "./rows.js";

const LIST_SIZE = 100;

export function createModeration(db) {
  const relist = createRelist(db);
  const listWhere = (condition) =>
    db.prepare(`
      SELECT ${SUMMARY_COLUMNS}, hidden_reason AS hiddenReason FROM ${WITH_CREATOR}
      WHERE ${condition} ORDER BY published_at DESC LIMIT ${LIST_SIZE}`);
  const views = {
    reported: listWhere("lifestyles.id IN (SELECT lifestyle_id FROM reports)"),
    recent: listWhere("status = 'published' AND hidden_reason IS NULL"),
    hidden: listWhere("hidden_reason IS NOT NULL"),
  };
  const wasPublished = db.prepare(
    "SELECT 1 FROM lifestyles WHERE id = ? AND version > 0",
  );
  const reportCounts = db
    .prepare(
      "SELECT reason, count(*) FROM reports WHERE lifestyle_id = ? GROUP BY reason",
    )
    .raw();
  const addReport = db.prepare(
    "INSERT OR REPLACE INTO reports VALUES (?, ?, ?)",
  );
  const clearReports = db.prepare("DELETE FROM reports WHERE lifestyle_id = ?");
  const setHiddenReason = db.prepare(
    "UPDATE lifestyles SET hidden_reason = ? WHERE id = ?",
  );

  const onPublished = (work) =>
    db.transaction((id, ...rest) => {
      if (!wasPublished.get(id)) throw new Refusal("lifestyle_gone");
      work(id, ...rest);
    });

  return {
    list: (view) =>
      views[view].all().map((row) => ({
        ...summaryOf(row),
        hiddenReason: row.hiddenReason,
        reports: Object.fromEntries(reportCounts.all(row.id)),
      })),
    report: onPublished((id, accountId, reason) =>
      addReport.run(id, accountId, reason),
    ),
    dismissReports: onPublished((id) => clearReports.run(id)),
    /** A null reason restores. Either way, the reports have been dealt with. */
    setHidden: onPublished((id, reason) => {
      setHiddenReason.run(reason, id);
      clearReports.run(id);
      relist(id);
    }),
  };
}
