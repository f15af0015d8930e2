import { searchableTexts } from "../../src/i18n/lifestyleText.js";
import { unique } from "../../utils/common/collections.js";
import { searchableWords } from "../../utils/lifestyles/search.js";
import { LOCALES } from "../locales.js";
import { WITH_CREATOR } from "./rows.js";

/** Returns the function that puts a lifestyle into the Store and search, or takes it out, as its row now says. */
export function createRelist(db) {
  const unlist = db.prepare(
    "DELETE FROM listings WHERE position = (SELECT position FROM lifestyles WHERE id = ?)",
  );
  const visible = db.prepare(`
    SELECT position, adopt_count AS adoptCount, content, creator_name AS creatorName FROM ${WITH_CREATOR}
    WHERE lifestyles.id = ? AND status = 'published' AND hidden_reason IS NULL`);
  const list = db.prepare("INSERT INTO listings VALUES (?, ?, ?)");
  const index = db.prepare(
    "INSERT INTO listing_words (rowid, words) VALUES (?, ?)",
  );

  return (id) => {
    unlist.run(id);
    const row = visible.get(id);
    if (!row) return;
    const content = JSON.parse(row.content);
    for (const tag of ["", ...content.tags])
      list.run(tag, row.position, row.adoptCount);
    const texts = searchableTexts(
      { ...content, creator: { name: row.creatorName } },
      Object.values(LOCALES),
    );
    index.run(row.position, unique(searchableWords(texts)).join(" "));
  };
}
