import { readFileSync, readdirSync } from "node:fs";
import path from "node:path";
import { MESSAGE_VARIANTS } from "../../../constants/limits.js";
import { LANGUAGES, TONES } from "../../../constants/options.js";
import { CATALOGUES } from "../../../src/i18n/catalogues.js";
import { unique } from "../../../utils/common/collections.js";

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const SOURCE_DIRECTORIES = [
  "app",
  "components",
  "hooks",
  "notifications",
  "server",
  "src",
];

function flattenCatalogue(node, keyPath = []) {
  if (typeof node === "string") return [[keyPath.join("."), node]];
  return Object.entries(node).flatMap(([key, child]) =>
    flattenCatalogue(child, [...keyPath, key]),
  );
}

const listBaseKeys = (texts) =>
  unique([...texts.keys()].map((key) => key.replace(PLURAL_SUFFIX, ""))).sort();
const listPlaceholders = (text) => unique(text.match(/{{\w+}}/g) ?? []).sort();

const englishTexts = new Map(flattenCatalogue(CATALOGUES.en));

describe.each(LANGUAGES)("the %s catalogue", (language) => {
  const texts = new Map(flattenCatalogue(CATALOGUES[language]));

  test("has every plural form of the language", () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = [...englishTexts.keys()]
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) =>
        pluralCategories.map((category) =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        ),
      );
    expect(expectedKeys.filter((key) => !texts.has(key))).toEqual([]);
  });

  test("has distinct variants of each reminder in each tone", () => {
    for (const variantsByTone of Object.values(CATALOGUES[language].messages)) {
      const variants = TONES.flatMap((tone) => variantsByTone[tone]);
      expect(unique(variants)).toHaveLength(TONES.length * MESSAGE_VARIANTS);
    }
  });
});

describe.each(["ar", "fr", "es"])("the %s translation", (language) => {
  const texts = new Map(flattenCatalogue(CATALOGUES[language]));

  test("has the English keys", () => {
    expect(listBaseKeys(texts)).toEqual(listBaseKeys(englishTexts));
  });

  test("has the English placeholders", () => {
    for (const [key, text] of texts) {
      const englishText = englishTexts.get(
        key.replace(PLURAL_SUFFIX, "_other"),
      );
      // Arabic expresses 0, 1 and 2 in the noun, without a digit.
      const impliedCount =
        language === "ar" && /_(zero|one|two)$/.test(key) ? "{{count}}" : "";
      expect({
        key,
        placeholders: listPlaceholders(text + impliedCount),
      }).toEqual({
        key,
        placeholders: listPlaceholders(englishText),
      });
    }
  });

  test("leaves no English sentence untranslated", () => {
    const isSentence = (text) => /[a-z]+ [a-z]+ [a-z]+/i.test(text);
    expect(
      [...texts].filter(
        ([key, text]) => isSentence(text) && text === englishTexts.get(key),
      ),
    ).toEqual([]);
  });
});

test("every literal key in the source exists in the catalogue", () => {
  const filePaths = SOURCE_DIRECTORIES.flatMap((directory) =>
    readdirSync(directory, { recursive: true }).map((fileName) =>
      path.join(directory, fileName),
    ),
  );
  const usedKeys = filePaths
    .filter((filePath) => filePath.endsWith(".js"))
    .flatMap(
      (filePath) =>
        readFileSync(filePath, "utf8").match(/(?<=\bt\(\s*")[\w.]+/g) ?? [],
    );
  const knownKeys = listBaseKeys(englishTexts);

  expect(usedKeys).toContain("common.done");
  expect(
    usedKeys.filter(
      (key) => !knownKeys.includes(key) && !knownKeys.includes(`${key}.0`),
    ),
  ).toEqual([]);
});
