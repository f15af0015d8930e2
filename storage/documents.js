// Every kind of stored document: its schema beside its default.
import * as v from "valibot";
import { THEMES } from "../constants/options.js";
import { Refusal } from "../utils/common/refusal.js";
import { RefusedRecord, User } from "../utils/schemas/api.js";
import {
  CalendarDate,
  Count,
  Id,
  Instant,
  Language,
} from "../utils/schemas/basics.js";
import { Draft } from "../utils/schemas/lifestyle.js";
import { StampedRecord, Totals } from "../utils/schemas/record.js";
import { packMonth, unpackMonth } from "./monthCodec.js";
import { docKind } from "./names.js";

const FORMAT_VERSION = 1;

const Names = v.array(v.string());

const plain = (schema, blank) => ({
  blank,
  pack: (doc) => doc,
  unpack: (data) => v.parse(schema, data),
});

const recordsByKey = {
  blank: {},
  pack: Object.values,
  unpack: (data) =>
    Object.fromEntries(
      v
        .parse(v.array(StampedRecord), data)
        .map((record) => [record.key, record]),
    ),
};

/** In the order they are written, which makes a kill between any two writes harmless. */
const KINDS = {
  queue: plain(v.object({ keys: Names, docs: Names }), { keys: [], docs: [] }),
  touched: plain(Names, []),
  lifestyle: recordsByKey,
  plan: recordsByKey,
  month: { blank: {}, pack: packMonth, unpack: unpackMonth },
  totals: plain(Totals, {}),
  draft: plain(Draft, null),
  undo: plain(v.array(StampedRecord), null),
  local: plain(
    v.object({
      opened: v.nullable(v.object({ date: CalendarDate, at: Instant })),
      timeZone: v.nullable(v.string()),
      rungThrough: Instant,
      quietUntil: Instant,
      greetOn: v.nullable(CalendarDate),
    }),
    {
      opened: null,
      timeZone: null,
      rungThrough: 0,
      quietUntil: 0,
      greetOn: null,
    },
  ),
  sync: plain(
    v.object({
      owner: v.nullable(User),
      session: v.picklist(["none", "active", "expired"]),
      cursor: Count,
      batch: Count,
      syncedAt: v.nullable(Instant),
      download: v.nullable(v.object({ received: Count, total: Count })),
      refused: v.array(RefusedRecord),
    }),
    {
      owner: null,
      session: "none",
      cursor: 0,
      batch: 0,
      syncedAt: null,
      download: null,
      refused: [],
    },
  ),
  device: plain(
    v.object({
      id: Id,
      space: Id,
      discarding: v.nullable(Id),
      language: v.nullable(Language),
      theme: v.picklist(THEMES),
      exactAlarmsOffered: v.boolean(),
      reloadedFor: v.nullable(v.picklist(["ltr", "rtl"])),
    }),
    {
      id: null,
      space: null,
      discarding: null,
      language: null,
      theme: "system",
      exactAlarmsOffered: false,
      reloadedFor: null,
    },
  ),
};

const WRITE_ORDER = Object.keys(KINDS);

export const inWriteOrder = (docs) =>
  [...docs].sort(
    ([first], [second]) =>
      WRITE_ORDER.indexOf(docKind(first)) -
      WRITE_ORDER.indexOf(docKind(second)),
  );

export const blankDoc = (name) => KINDS[docKind(name)].blank;

export const encodeDoc = (name, doc) =>
  JSON.stringify({
    version: FORMAT_VERSION,
    data: KINDS[docKind(name)].pack(doc),
  });

export function decodeDoc(name, text) {
  if (text === null) return blankDoc(name);
  try {
    const { version, data } = JSON.parse(text);
    if (!(version > FORMAT_VERSION)) return KINDS[docKind(name)].unpack(data);
  } catch (cause) {
    throw new Refusal("storage_damaged", { name }, { cause });
  }
  throw new Refusal("storage_newer", { name });
}
