const MAX_TERMS = 8;
const LOOK_ALIKES = {
  œ: "oe",
  æ: "ae",
  ß: "ss",
  ة: "ه",
  ى: "ي",
  ٱ: "ا",
  "\u0640": "",
};
const LOOK_ALIKE_PATTERN = new RegExp(
  `[${Object.keys(LOOK_ALIKES).join("")}]`,
  "g",
);
const ARABIC_ARTICLE = /^(?:[وبف]?ال|لل)(?=..)/;

/** Drops case, accents and Arabic vowel marks. Text and query go through it alike. */
export const foldText = (text) =>
  text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(LOOK_ALIKE_PATTERN, (letter) => LOOK_ALIKES[letter]);

const wordsIn = (text) => foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];

/** Arabic joins "the" to its noun, so such a word is found with or without it. */
export const searchableWords = (texts) =>
  wordsIn(texts.join(" ")).flatMap((word) =>
    ARABIC_ARTICLE.test(word) ? [word, word.replace(ARABIC_ARTICLE, "")] : word,
  );

/** A lifestyle matches when each term starts one of its words. */
export const searchTerms = (query) =>
  wordsIn(query)
    .slice(0, MAX_TERMS)
    .map((word) => word.replace(ARABIC_ARTICLE, ""));

export function matchesSearch(texts, query) {
  const words = searchableWords(texts);
  return searchTerms(query).every((term) =>
    words.some((word) => word.startsWith(term)),
  );
}
