// Binomial tests of each habit and each slot against the user's other reminders.
import { groupBy } from "../common/collections.js";
import { shareOf } from "../progress/consistency.js";
import {
  countsAsDue,
  entriesOf,
  isAnswered,
  isDone,
} from "../progress/dayLog.js";
import { timetableOn } from "../schedule/timetable.js";
import { MINUTE_MS } from "../time/minutes.js";
import { cautiousRate, chanceOfAtMost, median } from "./statistics.js";

export const EVIDENCE_DAYS = 14;
const MIN_ACTIVE_DAY_COUNT = 7;
const MIN_SAMPLE_COUNT = 5;
const MAX_LOW_DONE_RATE = 0.4;
const MIN_LATE_RATE = 0.7;
const LATE_THRESHOLD_MIN = 15;
// A longer delay indicates catching up at the end of the day, not a response to the reminder.
const MAX_RESPONSE_DELAY_MIN = 150;
// Per user, with a Bonferroni correction over the habits and slots tested.
const SIGNIFICANCE_LEVEL = 0.05;

/** Returns a { slot, answer } for each due entry that `plan` still schedules at the same minute. */
function collectSamples(plan, datedLogs, timeZone) {
  return datedLogs.flatMap(([date, log]) => {
    const { slots } = timetableOn(plan, date, timeZone);
    return entriesOf(log)
      .filter(countsAsDue)
      .flatMap(({ id, minute, answer }) => {
        const slot = slots.find(
          (candidate) => candidate.id === id && candidate.minute === minute,
        );
        return slot ? { slot, answer } : [];
      });
  });
}

const groupBySlot = (samples) => groupBy(samples, ({ slot }) => slot.id);

function hasLowDoneRate(samples) {
  const { due, done } = shareOf(samples);
  return done / due <= MAX_LOW_DONE_RATE;
}

function testMissedSlot(samples, baselineSamples) {
  if (samples.length < MIN_SAMPLE_COUNT || !hasLowDoneRate(samples))
    return null;
  const { due, done } = shareOf(samples);
  const baseline = shareOf(baselineSamples);
  return {
    due,
    done,
    pValue: chanceOfAtMost(
      done,
      due,
      cautiousRate(baseline.done, baseline.due),
    ),
  };
}

/** Requires a majority of the habit's slots, so that one missed time does not disable the others. */
function testIgnoredHabit(samples, baselineSamples) {
  const slotGroups = [...groupBySlot(samples).values()];
  const isMajorityLow =
    slotGroups.filter(hasLowDoneRate).length > slotGroups.length / 2;
  return isMajorityLow ? testMissedSlot(samples, baselineSamples) : null;
}

const listDelayMinutes = (samples) =>
  samples
    .filter(({ answer }) => isDone(answer))
    .map(({ slot, answer }) => (answer.at - slot.at) / MINUTE_MS);

function testLateSlot(samples, baselineSamples) {
  const delays = listDelayMinutes(samples);
  const baselineDelays = listDelayMinutes(baselineSamples);
  const thresholdMin = Math.max(0, median(baselineDelays)) + LATE_THRESHOLD_MIN;
  const countOnTime = (values) =>
    values.filter((delayMin) => delayMin < thresholdMin).length;
  const lateCount = delays.length - countOnTime(delays);

  const isRegularlyLate =
    delays.length >= MIN_SAMPLE_COUNT &&
    lateCount / delays.length >= MIN_LATE_RATE &&
    median(delays) <= MAX_RESPONSE_DELAY_MIN;
  if (!isRegularlyLate) return null;

  const baselineRate = cautiousRate(
    countOnTime(baselineDelays),
    baselineDelays.length,
  );
  return {
    done: delays.length,
    lateCount,
    lateMin: Math.round(median(delays) / 5) * 5,
    pValue: chanceOfAtMost(countOnTime(delays), delays.length, baselineRate),
  };
}

/** Runs `testGroup` on each of `groups`, with the other groups as the baseline. Sorted by p-value. */
function testGroups(kind, groups, testGroup) {
  const patterns = [];
  for (const [subjectId, samples] of groups) {
    const baselineSamples = [...groups.values()]
      .filter((group) => group !== samples)
      .flat();
    const evidence = testGroup(samples, baselineSamples);
    if (evidence)
      patterns.push({
        id: `${kind}:${subjectId}`,
        kind,
        slot: samples[samples.length - 1].slot,
        ...evidence,
      });
  }
  return patterns.sort((first, second) => first.pValue - second.pValue);
}

/** Returns the significant patterns in `logs`: ignored habits, then missed slots, then late slots. */
export function findPatterns(plan, logs, timeZone) {
  const activeDays = Object.entries(logs).filter(
    ([, log]) => !log.paused && Object.values(log.answers).some(isAnswered),
  );
  if (activeDays.length < MIN_ACTIVE_DAY_COUNT) return [];

  const samples = collectSamples(plan, activeDays, timeZone);
  const habitGroups = groupBy(samples, ({ slot }) => slot.habitId);
  const slotGroups = groupBySlot(samples);
  const isSignificant = ({ pValue }) =>
    pValue < SIGNIFICANCE_LEVEL / (habitGroups.size + slotGroups.size);

  const ignoredHabits = testGroups(
    "ignored",
    habitGroups,
    testIgnoredHabit,
  ).filter(isSignificant);
  const ignoredHabitIds = ignoredHabits.map(({ slot }) => slot.habitId);
  const missedSlots = testGroups("missed", slotGroups, testMissedSlot)
    .filter(isSignificant)
    .filter(({ slot }) => !ignoredHabitIds.includes(slot.habitId));
  const lateSlots = testGroups("late", slotGroups, testLateSlot).filter(
    isSignificant,
  );
  return [...ignoredHabits, ...missedSlots, ...lateSlots];
}
