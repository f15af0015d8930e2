import { BEFORE_WAKE, TIME_ZONE, parseLocalTime } from "../helpers/time.js";

export function createFakeClock(
  initialLocalTime = BEFORE_WAKE,
  initialTimeZone = TIME_ZONE,
) {
  let timeZone = initialTimeZone;
  let instant = parseLocalTime(initialLocalTime, timeZone);

  return {
    now: () => instant,
    region: () => ({
      timeZone,
      uses24Hour: true,
      firstWeekday: 1,
      languageTags: ["en-GB"],
    }),
    subscribe: () => () => {},
    advanceTime(durationMs) {
      instant += durationMs;
    },
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
    setLocalTime(localTime, nextTimeZone = timeZone) {
      timeZone = nextTimeZone;
      instant = parseLocalTime(localTime, timeZone);
    },
  };
}
