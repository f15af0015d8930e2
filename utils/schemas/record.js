import * as v from "valibot";
import { COUNTS, MAX_SLOTS_A_DAY } from "../../constants/limits.js";
import { ANSWER_STATUSES } from "../../constants/options.js";
import {
  NOTES_KEY,
  PROFILE_KEY,
  answerKey,
  dateOfKey,
  dueKey,
  habitKey,
  idOfKey,
  lifestyleKey,
  pauseKey,
} from "../records/keys.js";
import { SLOT_ID_PATTERN } from "../schedule/slotIds.js";
import { isDate } from "../time/dates.js";
import { DAY_MIN } from "../time/minutes.js";
import {
  HabitId,
  Id,
  Instant,
  Month,
  translatable,
  wholeIn,
} from "./basics.js";
import { Category, ItemTitle, StepId } from "./item.js";
import { Adoption, Notes, Profile, habitSchemaFor } from "./plan.js";

export const DueEntry = v.object({
  id: v.pipe(v.string(), v.regex(SLOT_ID_PATTERN)),
  minute: wholeIn({ min: 0, max: 3 * DAY_MIN }),
  optional: v.optional(v.literal(true)),
  category: v.optional(Category),
  title: v.optional(translatable(ItemTitle)),
});

// Plans merged from several phones, and Dones that edits left behind, can pass the day's limit.
const DueList = v.pipe(v.array(DueEntry), v.maxLength(5 * MAX_SLOTS_A_DAY));

const Answer = v.nullable(
  v.object({
    status: v.picklist(ANSWER_STATUSES),
    at: Instant,
    stepsDone: v.pipe(v.array(StepId), v.maxLength(COUNTS.steps.max)),
  }),
);
const RemovableAdoption = v.nullable(Adoption);
const Pause = v.boolean();

function valueSchemaFor(key) {
  const date = dateOfKey(key);
  const id = idOfKey(key);
  if (isDate(date)) {
    if (key === answerKey(date, id) && SLOT_ID_PATTERN.test(id)) return Answer;
    if (key === dueKey(date)) return DueList;
    return key === pauseKey(date) ? Pause : null;
  }
  if (key === habitKey(id) && v.is(HabitId, id)) return habitSchemaFor(id);
  if (key === lifestyleKey(id) && v.is(Id, id)) return RemovableAdoption;
  if (key === PROFILE_KEY) return Profile;
  return key === NOTES_KEY ? Notes : null;
}

export const isValidChange = ({ key, value }) =>
  v.is(valueSchemaFor(key) ?? v.never(), value);

export const RecordKey = v.pipe(v.string(), v.maxLength(160));

/** Whatever is stored, synced or backed up. The key decides what the value must be. */
export const StampedRecord = v.pipe(
  v.object({
    key: RecordKey,
    value: v.unknown(),
    updatedAt: Instant,
    device: Id,
  }),
  v.rawTransform(({ dataset: { value: record }, addIssue, NEVER }) => {
    const { success, output } = v.safeParse(
      valueSchemaFor(record.key) ?? v.never(),
      record.value,
      { abortEarly: true },
    );
    if (
      success &&
      (output?.id === undefined || output.id === idOfKey(record.key))
    ) {
      return { ...record, value: output };
    }
    addIssue({ message: "invalid_record" });
    return NEVER;
  }),
);

export const Totals = v.record(
  Month,
  v.array(v.nullable(v.strictTuple([v.number(), v.number(), v.number()]))),
);
