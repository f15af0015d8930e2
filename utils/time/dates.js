// A date is "YYYY-MM-DD" and a month "YYYY-MM". Neither has a zone.
import { times } from "../common/collections.js";

const DAY_MS = 86_400_000;
const EPOCH_WEEKDAY = 4;

export const utcMidnight = (date) => Date.parse(date);
export const utcDateOf = (instant) =>
  new Date(instant).toISOString().slice(0, 10);
const dayNumber = (date) => utcMidnight(date) / DAY_MS;

export const addDays = (date, count) =>
  utcDateOf(utcMidnight(date) + count * DAY_MS);
export const daysBetween = (from, to) => dayNumber(to) - dayNumber(from);
export const weekdayOf = (date) => new Date(date).getUTCDay();
/** Counts weeks that start on Sunday. */
export const weekNumber = (date) =>
  Math.floor((dayNumber(date) + EPOCH_WEEKDAY) / 7);
export const startOfWeek = (date, firstWeekday) =>
  addDays(date, -((weekdayOf(date) - firstWeekday + 7) % 7));
export const weekdaysFrom = (firstWeekday) =>
  times(7, (index) => (firstWeekday + index) % 7);

export const earlierOf = (first, second) => (first < second ? first : second);
export const laterOf = (first, second) => (first > second ? first : second);

/** Includes both ends. */
export const datesBetween = (from, to) =>
  times(daysBetween(from, to) + 1, (index) => addDays(from, index));

export const yearOf = (dateOrMonth) => dateOrMonth.slice(0, 4);
export const monthOf = (date) => date.slice(0, 7);
export const dayOfMonth = (date) => Number(date.slice(8));
export const dateIn = (month, day) =>
  `${month}-${String(day).padStart(2, "0")}`;

export const addMonths = (month, count) =>
  monthOf(
    utcDateOf(
      Date.UTC(Number(yearOf(month)), Number(month.slice(5)) - 1 + count),
    ),
  );
export const daysInMonth = (month) =>
  new Date(
    Date.UTC(Number(yearOf(month)), Number(month.slice(5)), 0),
  ).getUTCDate();
export const datesIn = (month) =>
  times(daysInMonth(month), (index) => dateIn(month, index + 1));

export const isDate = (text) =>
  /^(19[7-9]\d|2\d{3})-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  dayOfMonth(text) <= daysInMonth(monthOf(text));
