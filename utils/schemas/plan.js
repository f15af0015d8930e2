import * as v from "valibot";
import { RANGES } from "../../constants/limits.js";
import {
  ACTIVITIES,
  CHECK_IN_WINDOWS,
  SEXES,
  TONES,
  UNIT_SYSTEMS,
} from "../../constants/options.js";
import { isBaseHabit, lifestyleIdIn } from "../plan/habits.js";
import { frameProblem } from "../schedule/frame.js";
import {
  CalendarDate,
  Count,
  HabitId,
  Id,
  Instant,
  Language,
  Time,
  Weekdays,
  translatable,
  wholeIn,
} from "./basics.js";
import { Category, ItemParams } from "./item.js";
import { Creator, Title } from "./lifestyle.js";

const Tone = v.picklist(TONES);

export const Profile = v.pipe(
  v.object({
    wakeTime: Time,
    bedTime: Time,
    weekendShiftMin: wholeIn(RANGES.weekendShiftMin),
    weekendDays: Weekdays,
    windDownMin: wholeIn(RANGES.windDownMin),
    weightKg: v.pipe(
      v.number(),
      v.minValue(RANGES.weightKg.min),
      v.maxValue(RANGES.weightKg.max),
    ),
    sex: v.picklist(SEXES),
    activity: v.picklist(ACTIVITIES),
    bottleMl: wholeIn(RANGES.bottleMl),
    sittingHours: wholeIn(RANGES.sittingHours),
    tone: Tone,
    unitSystem: v.picklist(UNIT_SYSTEMS),
    language: Language,
    firstDay: CalendarDate,
    trialStart: CalendarDate,
  }),
  v.check((profile) => frameProblem(profile) === null),
);

/** Minutes by which tune-ups put single reminders later, by position. */
const Delays = v.record(
  v.pipe(v.string(), v.regex(/^\d{1,2}$/)),
  wholeIn(RANGES.delayMin),
);

const BASE_PARAMS = {
  sleep: {},
  hydration: {
    ownTargetMl: v.nullable(wholeIn(RANGES.ownTargetMl)),
    delays: Delays,
  },
  movement: {
    sittingStart: v.nullable(Time),
    days: Weekdays,
    intervalMin: wholeIn(RANGES.intervalMin),
    delays: Delays,
  },
  screen: {
    checkIns: wholeIn(RANGES.checkIns),
    windowMin: v.picklist(CHECK_IN_WINDOWS),
    delays: Delays,
  },
  nutrition: { cutoffMin: wholeIn(RANGES.cutoffMin) },
};

const habitOf = (category, params) =>
  v.pipe(
    v.object({
      id: HabitId,
      category,
      enabled: v.boolean(),
      toneOverride: v.nullable(Tone),
      sourceLifestyleId: v.nullable(Id),
      params,
    }),
    v.check(
      ({ id, sourceLifestyleId }) => sourceLifestyleId === lifestyleIdIn(id),
    ),
  );

const BASE_SCHEMAS = Object.fromEntries(
  Object.entries(BASE_PARAMS).map(([id, params]) => [
    id,
    habitOf(v.literal(id), v.object(params)),
  ]),
);
const DeletableHabit = v.nullable(habitOf(Category, ItemParams));

export const habitSchemaFor = (id) =>
  isBaseHabit({ id }) ? BASE_SCHEMAS[id] : DeletableHabit;

export const Adoption = v.object({
  id: Id,
  title: translatable(Title),
  creator: Creator,
  version: Count,
  adoptedAt: Instant,
  switchedOff: v.array(HabitId),
});

export const Notes = v.object({
  lastTuneUp: v.nullable(
    v.object({ id: v.string(), offeredOn: CalendarDate, applied: v.boolean() }),
  ),
  dismissedTuneUps: v.array(v.string()),
  blockedCreators: v.array(Creator),
});
