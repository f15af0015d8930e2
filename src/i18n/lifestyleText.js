import { MESSAGE_VARIANTS } from "../../constants/limits.js";
import { COMMON_TAGS } from "../../constants/options.js";
import { foldText } from "../../utils/lifestyles/search.js";
import { slotChecklist, slotTitle } from "./slotText.js";

export const tagName = (tag, { t }) =>
  COMMON_TAGS.includes(tag) ? t(`tags.${tag}`) : tag;

function ruleText({ kind, minutes }, { t, format }) {
  if (!Number.isFinite(minutes)) return t(`item.rules.${kind}`);
  if (kind === "clock") return format.time(minutes);
  if (kind === "afterWake" && minutes === 0) return t("item.onWaking");
  return t(`item.timed.${kind}`, { duration: format.duration(minutes) });
}

export const ruleAndDays = ({ rule, days }, locale) =>
  `${ruleText(rule, locale)} · ${locale.format.weekdays(days)}`;

/** Without a store to ask, a paid lifestyle has no amount to show. */
export function priceText({ priceTier }, products, { t, format }) {
  if (!priceTier) return t("store.free");
  const product = products.find(({ id }) => id === priceTier);
  return product ? format.price(product) : t("store.paid");
}

/** One of the user's own reminders as a lifestyle item. It names no amount, which would tell of their weight. */
export function itemFromSlot({ slot, rule, days }, index, locale) {
  const shown = {
    ...slot,
    total: null,
    variant: slot.position % MESSAGE_VARIANTS,
  };
  return {
    id: `item-${index + 1}`,
    category: slot.category,
    title: slotTitle(shown, locale),
    rule,
    days,
    checklist: slotChecklist(shown, locale),
  };
}

/** What a search looks through. A common tag is found by its name in each of `locales`. */
export function searchableTexts(
  { title, description, creator, tags, items },
  locales,
) {
  const [{ text }] = locales;
  const tagNames = locales.flatMap((locale) =>
    tags.map((tag) => tagName(tag, locale)),
  );
  return [
    text(title),
    text(description),
    creator.name,
    ...tagNames,
    ...items.map((item) => text(item.title)),
  ];
}

/** Reads "#Yoga, Morning" as two tags. The name of a common tag becomes that tag. */
export const tagsTypedIn = (typed, locale) =>
  typed
    .split(/[,،;#]/)
    .map((tag) => tag.trim().toLowerCase())
    .filter(Boolean)
    .map(
      (tag) =>
        COMMON_TAGS.find(
          (common) => foldText(tagName(common, locale)) === foldText(tag),
        ) ?? tag,
    );

export function standingText(standing, { t }) {
  if (!standing) return t("studio.savedHere");
  const { status, version, adoptCount, hasUnpublishedEdits } = standing;
  const published = [
    t("studio.version", { version }),
    t("store.adoptions", { count: adoptCount ?? 0 }),
    hasUnpublishedEdits && t("studio.unpublishedEdits"),
  ];
  return [t(`studio.statuses.${status}`), ...(version > 0 ? published : [])]
    .filter(Boolean)
    .join(" · ");
}
