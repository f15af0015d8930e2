import { dequal } from "dequal/lite";
import { dayLogOf } from "../utils/progress/dayLog.js";
import { tallyOf, tallyOn, withTally } from "../utils/progress/tally.js";
import { docId, totalsDoc } from "./names.js";

/** Brings the totals in line with a month document: for some of its dates, or all. */
export async function recount(tx, monthName, dates) {
  const month = await tx.read(monthName);
  await tx.update(totalsDoc(docId(monthName)), (stored) =>
    (dates ?? Object.keys(month)).reduce((totals, date) => {
      const tally = tallyOf(dayLogOf(month[date]));
      return dequal(tally, tallyOn(totals, date))
        ? totals
        : withTally(totals, date, tally);
    }, stored),
  );
}

/** Takes the server's counts for days whose records have yet to arrive. */
export async function borrowTotals(tx, totals) {
  for (const [month, tallies] of Object.entries(totals)) {
    await tx.update(totalsDoc(month), (stored) => {
      const own = stored[month] ?? [];
      const days = Array.from(
        { length: Math.max(own.length, tallies.length) },
        (_, day) => own[day] ?? tallies[day] ?? null,
      );
      return { ...stored, [month]: days };
    });
  }
}
