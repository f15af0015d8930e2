// Finds what stands out against the user's own habits by more than chance would.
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
const MIN_DAYS_USED = 7;
const MIN_SIGHTINGS = 5;
const MOSTLY_UNDONE = 0.4;
const MOSTLY_LATE = 0.7;
const LATE_BY_MIN = 15;
const NO_LONGER_A_REPLY_MIN = 150;
// Shared among all the tests made on one user.
const FALSE_ALARM_CHANCE = 0.04;

/** A reminder counts only while the plan still has it at that time. */
function sightingsIn(plan, days, timeZone) {
  return days.flatMap(([date, log]) => {
    const { slots } = timetableOn(plan, date, timeZone);
    return entriesOf(log)
      .filter(countsAsDue)
      .flatMap(({ id, minute, answer }) => {
        const slot = slots.find(
          (each) => each.id === id && each.minute === minute,
        );
        return slot ? { slot, answer } : [];
      });
  });
}

function undone(own, others) {
  const { due, done } = shareOf(own);
  const usual = shareOf(others);
  if (due < MIN_SIGHTINGS || done / due > MOSTLY_UNDONE) return null;
  return {
    due,
    done,
    chance: chanceOfAtMost(done, due, cautiousRate(usual.done, usual.due)),
  };
}

const delaysIn = (sightings) =>
  sightings
    .filter(({ answer }) => isDone(answer))
    .map(({ slot, answer }) => (answer.at - slot.at) / MINUTE_MS);

function late(own, others) {
  const delays = delaysIn(own);
  const usual = delaysIn(others);
  const threshold = Math.max(0, median(usual)) + LATE_BY_MIN;
  const countOnTime = (list) =>
    list.filter((delay) => delay < threshold).length;
  const onTime = countOnTime(delays);
  const isPattern =
    delays.length >= MIN_SIGHTINGS &&
    1 - onTime / delays.length >= MOSTLY_LATE &&
    median(delays) <= NO_LONGER_A_REPLY_MIN;
  if (!isPattern) return null;
  return {
    done: delays.length,
    lateCount: delays.length - onTime,
    lateMin: Math.round(median(delays) / 5) * 5,
    chance: chanceOfAtMost(
      onTime,
      delays.length,
      cautiousRate(countOnTime(usual), usual.length),
    ),
  };
}

/** Ignored habits come first, then missed times, then late ones; the clearest first in each. */
export function findPatterns(plan, logs, timeZone) {
  const daysUsed = Object.entries(logs).filter(
    ([, log]) => !log.paused && Object.values(log.answers).some(isAnswered),
  );
  if (daysUsed.length < MIN_DAYS_USED) return [];
  const sightings = sightingsIn(plan, daysUsed, timeZone);
  const habits = groupBy(sightings, ({ slot }) => slot.habitId);
  const slots = groupBy(sightings, ({ slot }) => slot.id);
  const allowedChance = FALSE_ALARM_CHANCE / (habits.size + slots.size);

  const search = (kind, groups, test) =>
    [...groups]
      .flatMap(([subject, own]) => {
        const evidence = test(
          own,
          [...groups.values()].filter((group) => group !== own).flat(),
        );
        return evidence?.chance < allowedChance
          ? {
              id: `${kind}:${subject}`,
              kind,
              slot: own[own.length - 1].slot,
              ...evidence,
            }
          : [];
      })
      .sort((first, second) => first.chance - second.chance);

  const ignored = search("ignored", habits, undone);
  const isOwnStory = ({ slot }) =>
    ignored.every((pattern) => pattern.slot.habitId !== slot.habitId);
  return [
    ...ignored,
    ...search("missed", slots, undone).filter(isOwnStory),
    ...search("late", slots, late),
  ];
}
