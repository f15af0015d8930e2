import { searchTerms } from "../../utils/lifestyles/search.js";
import { SUMMARY_COLUMNS, summaryOf } from "./rows.js";

const PAGE_SIZE = 20;
const FROM_THE_TOP = `${Number.MAX_SAFE_INTEGER}.${Number.MAX_SAFE_INTEGER}`;

const MOST_ADOPTED = `
  SELECT position, adopt_count AS rank FROM listings INDEXED BY listings_by_adoptions
  WHERE tag = @tag AND (adopt_count, position) < (@rank, @position)`;

// Each walks an index in the order wanted and stops at a page, however many lifestyles there are.
const PAGES = {
  newest: {
    all: "SELECT position, 0 AS rank FROM listings WHERE tag = @tag AND position < @position ORDER BY position DESC",
    matching: `
      SELECT position, 0 AS rank FROM listing_words CROSS JOIN listings ON tag = @tag AND position = listing_words.rowid
      WHERE listing_words MATCH @match AND listing_words.rowid < @position ORDER BY listing_words.rowid DESC`,
  },
  adopted: {
    all: `${MOST_ADOPTED} ORDER BY adopt_count DESC, position DESC`,
    matching: `${MOST_ADOPTED} AND +position IN (SELECT rowid FROM listing_words WHERE listing_words MATCH @match)
      ORDER BY adopt_count DESC, position DESC`,
  },
};

/** Returns the function that gives one page of the Store. */
export function createBrowse(db) {
  const prepare = (page) =>
    db.prepare(`
      SELECT ${SUMMARY_COLUMNS}, page.rank || '.' || page.position AS cursor
      FROM (${page} LIMIT ${PAGE_SIZE + 1}) AS page
      CROSS JOIN lifestyles USING (position) CROSS JOIN accounts ON accounts.id = creator_id
      ORDER BY page.rank DESC, page.position DESC`);
  const statements = Object.fromEntries(
    Object.entries(PAGES).map(([order, { all, matching }]) => [
      order,
      { all: prepare(all), matching: prepare(matching) },
    ]),
  );

  return ({ query, tag, order, cursor = FROM_THE_TOP }) => {
    const [rank, position] = cursor.split(".").map(BigInt);
    // Terms hold only letters and digits, and the quotes keep "or" and "near" from being operators.
    const match = searchTerms(query)
      .map((term) => `"${term}"*`)
      .join(" ");
    const rows = statements[order][match ? "matching" : "all"].all({
      tag,
      rank,
      position,
      match,
    });
    return {
      lifestyles: rows.slice(0, PAGE_SIZE).map(summaryOf),
      cursor: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1].cursor : null,
    };
  };
}
