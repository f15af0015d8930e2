import { TEMPLATES } from "../../constants/templates/index.js";
import { lifestyleProductId } from "../../utils/access/access.js";
import { Refusal } from "../../utils/common/refusal.js";
import {
  STATUS_COLUMNS,
  SUMMARY_COLUMNS,
  WITH_CREATOR,
  summaryOf,
} from "./rows.js";

/** Returns the function that gives a lifestyle, as far as the caller may see it. */
export function createLookUp({ db, checkReceipt }) {
  const find = db.prepare(`
    SELECT ${SUMMARY_COLUMNS}, ${STATUS_COLUMNS}, creator_id AS creatorId, content
    FROM ${WITH_CREATOR} WHERE lifestyles.id = ? AND version > 0`);

  return async (id, { session, receipt } = {}) => {
    const template = TEMPLATES.find((each) => each.id === id);
    if (template) return template;
    const row = find.get(id);
    if (!row) throw new Refusal("lifestyle_gone");

    const lifestyle = {
      ...summaryOf(row),
      ...JSON.parse(row.content),
      status: row.status,
      locked: false,
    };
    if (session?.accountId === row.creatorId || session?.role === "moderator")
      return lifestyle;

    const isBought =
      lifestyle.priceTier &&
      receipt &&
      (await checkReceipt(receipt, lifestyleProductId(lifestyle)));
    if (row.status === "hidden" || (row.status === "withdrawn" && !isBought))
      throw new Refusal("lifestyle_gone");
    if (isBought || !lifestyle.priceTier) return lifestyle;
    return {
      ...lifestyle,
      locked: true,
      items: lifestyle.items.map((item) => ({ ...item, checklist: null })),
    };
  };
}
