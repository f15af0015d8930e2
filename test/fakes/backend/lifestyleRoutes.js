import { checked } from "../../../server/http/errors.js";
import { Refusal } from "../../../utils/common/refusal.js";
import { dailyItemCount } from "../../../utils/lifestyles/content.js";
import { matchesSearch } from "../../../utils/lifestyles/search.js";
import {
  HideRequest,
  StoreQuery,
  StudioRequest,
} from "../../../utils/schemas/api.js";

const getStatus = (row) => (row.hiddenReason ? "hidden" : row.status);

const hasDraftChanges = (row) =>
  JSON.stringify(row.draft) !== JSON.stringify(row.content);

const serializeLifestyle = (row) => ({
  ...row.content,
  id: row.id,
  creator: { id: row.account.user.id, name: row.account.user.creatorName },
  version: row.version,
  adoptCount: 0,
  dailyItems: dailyItemCount(row.content.items),
  status: getStatus(row),
  locked: false,
});

const serializeStudioEntry = (row) => ({
  id: row.id,
  title: row.draft.title,
  status: getStatus(row),
  hiddenReason: row.hiddenReason,
  version: row.version,
  adoptCount: 0,
  editedAt: row.editedAt,
  hasUnpublishedEdits: row.version > 0 && hasDraftChanges(row),
});

export function createLifestyleRoutes({ lifestyles, clock }) {
  function findPublishedRow(id) {
    const row = lifestyles.get(id);
    if (!row || getStatus(row) !== "published")
      throw new Refusal("lifestyle_gone");
    return row;
  }

  return {
    "GET /lifestyles": (request) => {
      const { query, tag } = checked(StoreQuery, request.query);
      const matches = [...lifestyles.values()]
        .filter((row) => getStatus(row) === "published")
        .map(serializeLifestyle)
        .filter(({ tags }) => tag === "" || tags.includes(tag))
        .filter(({ title, description }) =>
          matchesSearch([title, description], query),
        );
      return Response.json({ lifestyles: matches.reverse(), cursor: null });
    },

    "GET /lifestyles/:id": ({ id }) =>
      Response.json(serializeLifestyle(findPublishedRow(id))),

    "POST /lifestyles": ({ requireSession, body }) => {
      const { account } = requireSession();
      const { action, id, content, creatorName } = checked(StudioRequest, body);
      const row = lifestyles.get(id) ?? {
        id,
        account,
        status: "draft",
        version: 0,
        hiddenReason: null,
      };
      if (row.account !== account) throw new Refusal("forbidden");
      if (action === "publish" && row.hiddenReason)
        throw new Refusal("lifestyle_hidden");

      if (action === "withdraw") findPublishedRow(id).status = "withdrawn";
      else Object.assign(row, { draft: content, editedAt: clock.now() });
      if (action === "publish") {
        if (hasDraftChanges(row)) row.version += 1;
        Object.assign(row, { status: "published", content });
        account.user.creatorName = creatorName;
      }
      lifestyles.set(id, row);
      return Response.json(serializeStudioEntry(row));
    },

    "POST /lifestyles/:id/hide": ({ requireSession, id, body }) => {
      if (requireSession().account.user.role !== "moderator")
        throw new Refusal("forbidden");
      findPublishedRow(id).hiddenReason = checked(HideRequest, body).reason;
      return new Response(null, { status: 204 });
    },
  };
}
