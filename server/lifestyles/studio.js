import { TEMPLATES } from "../../constants/templates/index.js";
import { Refusal } from "../../utils/common/refusal.js";
import { dailyItemCount } from "../../utils/lifestyles/content.js";
import { createRelist } from "./listings.js";
import { STATUS_COLUMNS } from "./rows.js";

const MAX_LIFESTYLES_A_CREATOR = 100;

const ENTRY_COLUMNS = `
  id, draft ->> 'title' AS title, ${STATUS_COLUMNS}, version, adopt_count AS adoptCount,
  edited_at AS editedAt, draft != content AS hasUnpublishedEdits`;

const entryOf = (row) => ({
  ...row,
  hasUnpublishedEdits: Boolean(row.hasUnpublishedEdits),
});

/** A creator's own lifestyles. The app chooses the id, so a retried request makes no duplicate. */
export function createStudio({ db, clock }) {
  const relist = createRelist(db);
  const entries = db.prepare(
    `SELECT ${ENTRY_COLUMNS} FROM lifestyles WHERE creator_id = ? ORDER BY edited_at DESC`,
  );
  const entry = db.prepare(
    `SELECT ${ENTRY_COLUMNS} FROM lifestyles WHERE id = ?`,
  );
  const idsOf = db
    .prepare("SELECT id FROM lifestyles WHERE creator_id = ?")
    .pluck();
  const find = db.prepare(`
    SELECT creator_id AS creatorId, hidden_reason AS hiddenReason, edited_at AS editedAt, draft
    FROM lifestyles WHERE id = ?`);
  const saveDraft = db.prepare(`
    INSERT INTO lifestyles (id, creator_id, edited_at, draft) VALUES (?, ?, ?, ?)
    ON CONFLICT (id) DO UPDATE SET edited_at = excluded.edited_at, draft = excluded.draft`);
  const publishDraft = db.prepare(`
    UPDATE lifestyles SET
      status = 'published', version = version + (content IS NOT draft), content = draft, summary = ?, published_at = edited_at,
      position = coalesce(position, (SELECT max(position) + 1 FROM lifestyles), 1)
    WHERE id = ?`);
  const rename = db.prepare(
    "UPDATE accounts SET creator_name = @name WHERE id = @accountId AND creator_name IS NOT @name",
  );
  const withdraw = db.prepare(
    "UPDATE lifestyles SET status = 'withdrawn' WHERE id = ? AND version > 0",
  );
  const discard = db.prepare(
    "DELETE FROM lifestyles WHERE id = ? AND version = 0",
  );

  function ownRow(accountId, id) {
    const row = find.get(id);
    const isOthers = row
      ? row.creatorId !== accountId
      : TEMPLATES.some((template) => template.id === id);
    if (isOthers) throw new Refusal("forbidden");
    return row;
  }

  function publish(
    accountId,
    { id, content: { items, ...summary }, creatorName },
  ) {
    publishDraft.run(
      JSON.stringify({ ...summary, dailyItems: dailyItemCount(items) }),
      id,
    );
    // Search holds the creator's name with each of their lifestyles.
    const isRenamed = rename.run({ accountId, name: creatorName }).changes > 0;
    for (const each of isRenamed ? idsOf.all(accountId) : [id]) relist(each);
  }

  return {
    list: (accountId) => entries.all(accountId).map(entryOf),

    draft(accountId, id) {
      const row = ownRow(accountId, id);
      if (!row) throw new Refusal("lifestyle_gone");
      return { id, editedAt: row.editedAt, content: JSON.parse(row.draft) };
    },

    /** What was once published stays, since its buyers may restore it. */
    discard(accountId, id) {
      if (ownRow(accountId, id) && discard.run(id).changes === 0)
        throw new Refusal("forbidden");
    },

    submit: db.transaction((accountId, request) => {
      const { action, id, content } = request;
      const row = ownRow(accountId, id);
      if (action === "withdraw") {
        if (withdraw.run(id).changes === 0) throw new Refusal("lifestyle_gone");
        relist(id);
      } else {
        if (action === "publish" && row?.hiddenReason)
          throw new Refusal("lifestyle_hidden");
        if (!row && idsOf.all(accountId).length >= MAX_LIFESTYLES_A_CREATOR) {
          throw new Refusal("too_many_lifestyles", {
            max: MAX_LIFESTYLES_A_CREATOR,
          });
        }
        saveDraft.run(id, accountId, clock.now(), JSON.stringify(content));
        if (action === "publish") publish(accountId, request);
      }
      return entryOf(entry.get(id));
    }),
  };
}
