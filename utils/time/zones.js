import { DateTime } from "luxon";
import { daysBetween, utcMidnight } from "./dates.js";
import { DAY_MIN, MINUTE_MS } from "./minutes.js";

// Naming a locale spares Luxon a slow look-up of the system's.
const inZone = (instant, zone) =>
  DateTime.fromMillis(instant, { zone, locale: "en" });

/** Orders wall-clock times across dates, whatever the zone. */
export const wallPosition = (date, minute) =>
  utcMidnight(date) + minute * MINUTE_MS;

export const wallPositionAt = ({ now, timeZone }) =>
  now + inZone(now, timeZone).offset * MINUTE_MS;

/** A wall time that a clock change repeats means its first occurrence; one that it skips lands after the gap. */
export function instantOfWall(position, timeZone) {
  const local = inZone(position, "utc").setZone(timeZone, {
    keepLocalTime: true,
  });
  return Math.min(...local.getPossibleOffsets().map((each) => each.toMillis()));
}

export const instantOf = (date, minute, timeZone) =>
  instantOfWall(wallPosition(date, minute), timeZone);

export const localDate = ({ now, timeZone }) =>
  inZone(now, timeZone).toISODate();

/** The wall-clock minute of a moment, counted from the start of `date`. */
export function minuteOn(date, { now, timeZone }) {
  const local = inZone(now, timeZone);
  return (
    daysBetween(date, local.toISODate()) * DAY_MIN +
    local.hour * 60 +
    local.minute
  );
}

/** `wallPositionAt` for many instants. Look-ups are slow, so it makes one a day unless the offset changes. */
export function createWallClock(timeZone) {
  const dayMs = DAY_MIN * MINUTE_MS;
  const offsets = new Map();
  function offsetAsDayBegins(day) {
    if (!offsets.has(day))
      offsets.set(day, inZone(day * dayMs, timeZone).offset);
    return offsets.get(day);
  }
  return (now) => {
    const day = Math.floor(now / dayMs);
    const offset = offsetAsDayBegins(day);
    return offset === offsetAsDayBegins(day + 1)
      ? now + offset * MINUTE_MS
      : wallPositionAt({ now, timeZone });
  };
}
