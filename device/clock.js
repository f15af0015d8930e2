import { getCalendars, getLocales } from "expo-localization";

const MONDAY = 2;

export const clock = {
  now: () => Date.now(),

  /** `Date` keeps the old zone after a flight, so the system is asked each time. */
  region() {
    const [{ timeZone, uses24hourClock, firstWeekday }] = getCalendars();
    return {
      timeZone,
      uses24Hour: uses24hourClock ?? true,
      firstWeekday: (firstWeekday ?? MONDAY) - 1,
      languageTags: getLocales().map(({ languageTag }) => languageTag),
    };
  },

  /** A phone's clock is set with the app in the background, and coming back reads it anyway. */
  subscribe: () => () => {},
};
