import { convertArabicNumerals } from "../../utils/input/numbers.js";
import { UNITS_BY_SYSTEM, shownIn } from "../../utils/input/units.js";
import { addDays, utcMidnight, weekdaysFrom } from "../../utils/time/dates.js";
import { MINUTE_MS, toTime } from "../../utils/time/minutes.js";

const A_SUNDAY = "2023-01-01";

const DATE_STYLES = {
  day: { weekday: "long", day: "numeric", month: "long" },
  shortDay: { weekday: "short", day: "numeric", month: "short" },
  full: { day: "numeric", month: "long", year: "numeric" },
  month: { month: "long", year: "numeric" },
  weekday: { weekday: "long" },
  shortWeekday: { weekday: "short" },
  initial: { weekday: "narrow" },
  time12: { hour: "numeric", minute: "2-digit", hourCycle: "h12" },
};

// Constructing an Intl formatter is slow, especially on Hermes.
const formatterCache = new Map();

function getFormatter(IntlFormat, languageTag, styleName, options) {
  const cacheKey = `${languageTag} ${styleName}`;
  if (!formatterCache.has(cacheKey)) {
    const intlFormat = new IntlFormat(
      `${languageTag.split("-u-")[0]}-u-ca-gregory-nu-latn`,
      options,
    );
    // The catalogues use Western digits, and Hermes on iOS ignores "nu-latn".
    formatterCache.set(cacheKey, {
      format: (value) => convertArabicNumerals(intlFormat.format(value)),
    });
  }
  return formatterCache.get(cacheKey);
}

export function createFormat(
  t,
  { tag, deviceTag, unitSystem, uses24Hour, firstWeekday },
) {
  const instant = (ms, style) =>
    getFormatter(Intl.DateTimeFormat, tag, style, {
      ...DATE_STYLES[style],
      timeZone: "UTC",
    }).format(ms);
  const number = (value, inTag = tag) =>
    getFormatter(Intl.NumberFormat, inTag, "number").format(value);
  const date = (day, style = "day") => instant(utcMidnight(day), style);
  const weekday = (day, style = "weekday") =>
    date(addDays(A_SUNDAY, day), style);
  const amount = (stored, unit) =>
    `${number(shownIn(unit, stored))} ${t(`units.${unit}`)}`;
  const list = (texts) => texts.join(t("common.listSeparator"));

  /** Formats three or more consecutive `selectedDays` as a range, and others as a list. */
  function formatWeekdays(selectedDays) {
    if (selectedDays.length === 7) return t("common.everyDay");
    const orderedDays = weekdaysFrom(firstWeekday).filter((day) =>
      selectedDays.includes(day),
    );
    const dayNames = orderedDays.map((day) => weekday(day, "shortWeekday"));
    const isConsecutive = orderedDays.every(
      (day, index) => day === (orderedDays[0] + index) % 7,
    );
    return isConsecutive && dayNames.length >= 3
      ? `${dayNames[0]} – ${dayNames[dayNames.length - 1]}`
      : list(dayNames);
  }

  function duration(totalMinutes) {
    const hours = t("units.hours", { count: Math.floor(totalMinutes / 60) });
    const minutes = t("units.minutes", { count: totalMinutes % 60 });
    if (totalMinutes < 60) return minutes;
    return totalMinutes % 60 === 0
      ? hours
      : t("units.hoursAndMinutes", { hours, minutes });
  }

  return {
    number,
    date,
    weekday,
    amount,
    list,
    duration,
    time: (minute) =>
      uses24Hour
        ? toTime(minute)
        : instant(minute * MINUTE_MS, "time12").replace(" ", "\u00a0"),
    volume: (ml, system = unitSystem) =>
      amount(ml, UNITS_BY_SYSTEM[system].volume),
    seconds: (count) =>
      count > 60 && count % 60 === 0
        ? duration(count / 60)
        : amount(count, "s"),
    countdown(ms) {
      const seconds = Math.ceil(ms / 1000);
      return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
    },
    percent: (share) =>
      getFormatter(Intl.NumberFormat, tag, "percent", {
        style: "percent",
      }).format(share),
    price({ amount: value, currency }) {
      const text = getFormatter(Intl.NumberFormat, tag, currency, {
        style: "currency",
        currency,
      }).format(value);
      // In right-to-left text, a trailing "US$" renders as "$US" without a left-to-right mark.
      return tag.startsWith("ar") ? `${text}\u200e\u200f` : text;
    },
    /** As a field shows it for editing. */
    typed: (value) =>
      getFormatter(Intl.NumberFormat, tag, "typed", {
        useGrouping: false,
      }).format(value),
    weekdays: formatWeekdays,
    /** Where the comma is the decimal mark, spreadsheets split columns at semicolons. */
    columnSeparator: () => (number(1.5, deviceTag).includes(",") ? ";" : ","),
  };
}
