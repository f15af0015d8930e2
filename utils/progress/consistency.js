import { groupBy, sum } from "../common/collections.js";
import { isBaseHabit, lifestyleIdIn } from "../plan/habits.js";
import { addDays, startOfWeek } from "../time/dates.js";
import { onClock } from "../time/minutes.js";
import {
  countsAsDue,
  entriesOf,
  explainEntry,
  isAnswered,
  isDone,
} from "./dayLog.js";
import { dayStateOf, talliesBetween } from "./tally.js";

export const CONSISTENCY_DAYS = 28;

const PARTS_OF_DAY = [
  { id: "morning", from: 5, to: 12 },
  { id: "afternoon", from: 12, to: 17 },
  { id: "evening", from: 17, to: 22 },
  { id: "night", from: 0, to: 24 },
];

const partOfDay = (minute) =>
  PARTS_OF_DAY.find(
    ({ from, to }) => onClock(minute) >= from * 60 && onClock(minute) < to * 60,
  ).id;

export const shareOf = (entries) => ({
  due: entries.length,
  done: entries.filter(({ answer }) => isDone(answer)).length,
});

/** What has come due in some day logs. Today's later reminders have yet to count against anyone. */
export const dueSoFar = (logs, today, minuteNow) =>
  Object.entries(logs)
    .filter(([, log]) => !log.paused)
    .flatMap(([date, log]) =>
      entriesOf(log).filter(
        (entry) =>
          date < today || entry.minute <= minuteNow || isAnswered(entry.answer),
      ),
    )
    .filter(countsAsDue);

/** A lifestyle's items count together. Each group comes with its latest entry, which names it. */
export function consistencyByHabit(entries) {
  const slots = [...groupBy(entries, ({ id }) => id).values()].map((group) => ({
    ...explainEntry(group[group.length - 1]),
    group,
  }));
  return [...groupBy(slots, ({ habitId }) => lifestyleIdIn(habitId) ?? habitId)]
    .map(([id, members]) => ({
      id,
      sample: members[0],
      ...shareOf(members.flatMap(({ group }) => group)),
    }))
    .sort((first, second) => isBaseHabit(second) - isBaseHabit(first));
}

export function consistencyByTime(entries) {
  const parts = groupBy(
    entries.filter(({ minute }) => minute !== null),
    ({ minute }) => partOfDay(minute),
  );
  return PARTS_OF_DAY.filter(({ id }) => parts.has(id)).map(({ id }) => ({
    id,
    ...shareOf(parts.get(id)),
  }));
}

/** This week so far and last week, from the same logs. */
export function compareWeeks({ logs, totals }, today, minuteNow, firstWeekday) {
  const start = startOfWeek(today, firstWeekday);
  const summarise = (id, from, to) => ({
    id,
    ...shareOf(
      dueSoFar(
        Object.fromEntries(
          Object.entries(logs).filter(([date]) => date >= from && date <= to),
        ),
        today,
        minuteNow,
      ),
    ),
    completeDays: sum(
      talliesBetween(totals, from, to).map((tally) =>
        Number(dayStateOf(tally) === "complete"),
      ),
    ),
  });
  return [
    summarise("thisWeek", start, today),
    summarise("lastWeek", addDays(start, -7), addDays(start, -1)),
  ];
}
