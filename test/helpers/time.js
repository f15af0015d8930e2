import { DateTime } from "luxon";

/** A Thursday. */
export const TODAY = "2027-01-07";
export const THURSDAY = 4;
export const SATURDAY = 6;
export const BEFORE_WAKE = `${TODAY}T06:00`;
export const TIME_ZONE = "Europe/London";

/** Converts an ISO local time such as "2027-01-07T09:55" to epoch milliseconds. */
export const parseLocalTime = (localTime, timeZone = TIME_ZONE) =>
  DateTime.fromISO(localTime, { zone: timeZone }).toMillis();

export const formatLocalTime = (instant, timeZone = TIME_ZONE) =>
  DateTime.fromMillis(instant, { zone: timeZone }).toFormat(
    "yyyy-MM-dd'T'HH:mm",
  );

export const createMoment = (localTime, timeZone = TIME_ZONE) => ({
  now: parseLocalTime(localTime, timeZone),
  timeZone,
});
