import { saveChanges } from "../storage/records.js";
import { todayIn } from "../storage/state.js";
import { pauseKey } from "../utils/records/keys.js";
import { timetableOn } from "../utils/schedule/timetable.js";
import { datesBetween } from "../utils/time/dates.js";
import { MINUTE_MS } from "../utils/time/minutes.js";

export const setPaused = ({ store, clock }, { from, to }, isPaused) =>
  store.transact((tx) =>
    saveChanges(
      tx,
      datesBetween(from, to).map((date) => ({
        key: pauseKey(date),
        value: isPaused,
      })),
      clock.now(),
    ),
  );

/** Quiet never outlasts the day, so `Infinity` means the rest of it, and 0 ends it. */
export const quietFor = ({ store, present }, minutes) =>
  store.transact((tx) => {
    const moment = present();
    const { boundaryAt } = timetableOn(
      tx.state.plan,
      todayIn(tx.state, moment),
      moment.timeZone,
    );
    return tx.assign("local", {
      quietUntil:
        minutes && Math.min(moment.now + minutes * MINUTE_MS, boundaryAt + 1),
    });
  });
