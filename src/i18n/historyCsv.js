import Papa from "papaparse";
import { memoize } from "../../utils/common/collections.js";
import {
  dayLogOf,
  entriesOf,
  explainEntry,
  outcomeOf,
  isAnswered,
} from "../../utils/progress/dayLog.js";
import { toTime } from "../../utils/time/minutes.js";
import { createWallClock } from "../../utils/time/zones.js";
import { slotTitle } from "./slotText.js";

const COLUMNS = ["date", "time", "habit", "reminder", "outcome", "answeredAt"];
// Papa's own pattern misses a formula that spans lines.
const FORMULA_START = /^[=+\-@\t\r]/;
// Without it, Excel reads Arabic and accents in the system's old code page.
const BYTE_ORDER_MARK = "\ufeff";

/** Returns the function that gives a month's rows. */
export function historyRows(today, timeZone, locale) {
  const wallClock = createWallClock(timeZone);
  const cached = memoize(({ t }, key, position) => t(key, { position }));
  const t = (key, { position } = {}) => cached(locale, key, position);

  const rowOf = (date, log, entry) => [
    date,
    entry.minute === null ? "" : toTime(entry.minute),
    t(`categories.${entry.category}`),
    slotTitle(entry, { ...locale, t }),
    t(`outcomes.${outcomeOf(entry, log, date < today)}`),
    isAnswered(entry.answer)
      ? new Date(wallClock(entry.answer.at))
          .toISOString()
          .slice(0, 16)
          .replace("T", " ")
      : "",
  ];

  return (month) =>
    Object.keys(month)
      .sort()
      .flatMap((date) => {
        const log = dayLogOf(month[date]);
        return entriesOf(log).map((entry) =>
          rowOf(date, log, explainEntry(entry)),
        );
      });
}

export const historyCsv = (rows, { t, format }) =>
  BYTE_ORDER_MARK +
  Papa.unparse(
    [COLUMNS.map((column) => t(`backup.columns.${column}`)), ...rows],
    {
      delimiter: format.columnSeparator(),
      escapeFormulae: FORMULA_START,
    },
  );
