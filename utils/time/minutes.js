// A minute counts from the midnight that starts a day's date, so 00:30 that night is 1470.
export const DAY_MIN = 1440;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

export const onClock = (minute) => ((minute % DAY_MIN) + DAY_MIN) % DAY_MIN;

export const toMinute = (time) =>
  Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** "HH:mm" */
export const toTime = (minute) =>
  [Math.floor(onClock(minute) / 60), onClock(minute) % 60]
    .map((part) => String(part).padStart(2, "0"))
    .join(":");
