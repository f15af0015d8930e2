import * as v from "valibot";
import { COUNTS, TEXT_LENGTHS } from "../../constants/limits.js";
import { PRICE_TIERS } from "../../constants/options.js";
import { unique } from "../common/collections.js";
import { Count, Id, distinctBy, listOf, textOf } from "./basics.js";
import { Item } from "./item.js";

export const Title = textOf(TEXT_LENGTHS.title, "title_length");
export const Tag = v.pipe(
  v.string(),
  v.normalize(),
  v.toLowerCase(),
  textOf(TEXT_LENGTHS.tag, "tag_length"),
);

/** Built-in templates have no creator id. */
export const Creator = v.object({
  id: v.nullable(Id),
  name: textOf(TEXT_LENGTHS.creatorName),
});

export const LifestyleContent = v.object({
  title: Title,
  description: textOf(TEXT_LENGTHS.description, "description_length"),
  tags: v.pipe(listOf(Tag, COUNTS.tags, "tag_count"), v.transform(unique)),
  priceTier: v.nullable(v.picklist(PRICE_TIERS)),
  items: v.pipe(
    listOf(Item, COUNTS.items, "item_count"),
    distinctBy(({ id }) => id),
  ),
});

/** A lifestyle as the server gives it. A locked one comes without its checklists. */
export const PublishedLifestyle = v.object({
  ...LifestyleContent.entries,
  id: Id,
  creator: Creator,
  version: Count,
  adoptCount: Count,
  status: v.picklist(["published", "withdrawn", "hidden"]),
  locked: v.boolean(),
});

const UnfinishedNumber = v.nullable(v.number());

/** A draft has a lifestyle's shape, but may break any of its limits. */
export const Draft = v.object({
  id: Id,
  editedAt: Count,
  content: v.object({
    ...LifestyleContent.entries,
    title: v.string(),
    description: v.string(),
    tags: v.array(v.string()),
    items: v.array(
      v.object({
        ...Item.entries,
        title: v.string(),
        rule: v.object({
          ...Item.entries.rule.entries,
          minutes: UnfinishedNumber,
        }),
        days: v.array(v.number()),
        checklist: v.nullable(
          v.object({
            ...v.unwrap(Item.entries.checklist).entries,
            steps: v.array(
              v.object({
                id: Count,
                text: v.string(),
                durationSec: UnfinishedNumber,
              }),
            ),
          }),
        ),
      }),
    ),
  }),
});
