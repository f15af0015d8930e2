import * as v from "valibot";
import {
  CODE_DIGITS,
  MAX_SEARCH_LENGTH,
  TEXT_LENGTHS,
} from "../../constants/limits.js";
import {
  MODERATION_VIEWS,
  REPORT_REASONS,
  STORE_ORDERS,
} from "../../constants/options.js";
import { normalizeInput } from "../input/numbers.js";
import { foldText } from "../lifestyles/search.js";
import { Count, Id, Language, textOf } from "./basics.js";
import {
  Draft,
  LifestyleContent,
  PublishedLifestyle,
  Tag,
} from "./lifestyle.js";
import { RecordKey, StampedRecord, Totals } from "./record.js";

export const Email = v.pipe(
  v.string(),
  v.transform(normalizeInput),
  v.toLowerCase(),
  v.maxLength(254),
  v.rfcEmail(),
  v.regex(/@.+\./),
);

export const Code = v.pipe(
  v.string(),
  v.transform((typed) => normalizeInput(typed).replace(/[\s-]/g, "")),
  v.digits(),
  v.length(CODE_DIGITS),
);

export const User = v.object({
  id: Id,
  email: v.string(),
  role: v.picklist(["member", "moderator"]),
  creatorName: v.nullable(v.string()),
});

export const SignInRequest = v.object({
  email: Email,
  code: v.optional(Code),
  language: v.optional(Language, "en"),
});
export const Session = v.object({ token: v.string(), user: User });

const Records = v.array(StampedRecord);

export const PullQuery = v.object({
  cursor: v.optional(
    v.pipe(v.string(), v.digits(), v.transform(Number), Count),
    "0",
  ),
});
export const PulledPage = v.object({
  records: Records,
  cursor: Count,
  more: v.boolean(),
});
export const SyncStart = v.object({
  records: Records,
  totals: Totals,
  recordCount: Count,
});

/** Only the envelope: each record is checked alone, so that a bad one blocks no other. */
export const PushRequest = v.object({
  batch: v.optional(Count),
  records: v.array(v.looseObject({ key: RecordKey })),
});
export const RefusedRecord = v.object({ key: RecordKey, code: v.string() });
export const PushReceipt = v.object({
  previousCursor: Count,
  cursor: Count,
  corrections: Records,
  refused: v.array(RefusedRecord),
});

export const StoreQuery = v.object({
  query: v.optional(v.pipe(v.string(), v.maxLength(MAX_SEARCH_LENGTH)), ""),
  tag: v.optional(v.union([v.literal(""), Tag]), ""),
  order: v.optional(v.picklist(STORE_ORDERS), "newest"),
  cursor: v.optional(v.pipe(v.string(), v.regex(/^\d{1,15}\.\d{1,15}$/))),
});

const LifestyleSummary = v.object({
  ...v.omit(PublishedLifestyle, ["items", "status", "locked"]).entries,
  dailyItems: Count,
});
export const StorePage = v.object({
  lifestyles: v.array(LifestyleSummary),
  cursor: v.nullable(v.string()),
});

export const CreatorName = v.pipe(
  textOf(TEXT_LENGTHS.creatorName, "name_length"),
  v.check((name) => !/\S@\S+\.\S/.test(name), "name_is_email"),
  v.check((name) => !foldText(name).includes("dotwell"), "name_reserved"),
);

export const StudioRequest = v.variant("action", [
  v.object({
    action: v.literal("draft"),
    id: Id,
    content: Draft.entries.content,
  }),
  v.object({
    action: v.literal("publish"),
    id: Id,
    content: LifestyleContent,
    creatorName: CreatorName,
  }),
  v.object({ action: v.literal("withdraw"), id: Id }),
]);

export const StudioEntry = v.object({
  id: Id,
  title: v.string(),
  status: v.picklist(["draft", "published", "withdrawn", "hidden"]),
  hiddenReason: v.nullable(v.string()),
  version: Count,
  adoptCount: Count,
  editedAt: Count,
  hasUnpublishedEdits: v.boolean(),
});
export const StudioList = v.object({ lifestyles: v.array(StudioEntry) });

export const ModerationQuery = v.object({
  view: v.optional(v.picklist(MODERATION_VIEWS), "reported"),
});
export const ModerationList = v.object({
  lifestyles: v.array(
    v.object({
      ...LifestyleSummary.entries,
      hiddenReason: v.nullable(v.string()),
      reports: v.record(v.picklist(REPORT_REASONS), Count),
    }),
  ),
});

export const ReportRequest = v.object({ reason: v.picklist(REPORT_REASONS) });
export const HideReason = textOf(TEXT_LENGTHS.hideReason, "reason_length");
export const HideRequest = v.object({ reason: HideReason });
