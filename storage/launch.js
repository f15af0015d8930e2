import { unique } from "../utils/common/collections.js";
import { addDays, utcDateOf } from "../utils/time/dates.js";
import {
  docId,
  isMonthDoc,
  isPlanDoc,
  isTotalsDoc,
  monthDoc,
  totalsDoc,
} from "./names.js";
import { recount } from "./totals.js";

const ALWAYS_READ = ["plan", "local", "sync", "queue", "touched"];

/** The months that today and the pending reminders can fall in, in any zone. */
export const monthsAround = (now) =>
  unique([-3, 4].map((days) => monthDoc(addDays(utcDateOf(now), days))));

/** Reads what Home needs, and mends totals that a kill left behind their months. */
export async function readForLaunch(tx, alsoWanted) {
  const names = await tx.names();
  const wanted = unique([
    ...ALWAYS_READ,
    ...alsoWanted,
    ...names.filter((name) => isPlanDoc(name) || isTotalsDoc(name)),
  ]);
  await Promise.all(wanted.map(tx.read));
  const uncounted = names.filter(
    (name) => isMonthDoc(name) && !names.includes(totalsDoc(docId(name))),
  );
  for (const name of unique([...tx.docs.touched, ...uncounted]))
    await recount(tx, name);
}
