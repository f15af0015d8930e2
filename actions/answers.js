import {
  reminderIdOf,
  snoozeIdOf,
} from "../notifications/reminderScheduler.js";
import { readDayLog, readRecord, saveChanges } from "../storage/records.js";
import { todayIn } from "../storage/state.js";
import { Refusal } from "../utils/common/refusal.js";
import { entriesOf, isAnswered } from "../utils/progress/dayLog.js";
import { answerKey, dueKey } from "../utils/records/keys.js";
import { isWeak, weakStamp } from "../utils/records/stamps.js";
import { snoozeProblem } from "../utils/schedule/snooze.js";
import { timetableOn } from "../utils/schedule/timetable.js";
import { recordUnseenDays } from "./day.js";

const changeAnswer = ({ store, present }, { date, slotId }, change) =>
  store.transact(async (tx) => {
    const moment = present();
    if (!(await readDayLog(tx, date)).due) await recordUnseenDays(tx, moment);
    const entry = entriesOf(await readDayLog(tx, date)).find(
      ({ id }) => id === slotId,
    );
    if (!entry) throw new Refusal("reminder_gone");

    const before = entry.answer ?? {
      status: "open",
      at: moment.now,
      stepsDone: [],
    };
    const answer = { ...before, ...change(before, moment, tx.state) };
    // A snooze or half a checklist must not erase a Done from another phone that this one has yet to see.
    const isVerdict = isAnswered(answer) || isAnswered(before);
    const changes = [
      {
        key: answerKey(date, slotId),
        value: answer,
        stamp: isVerdict ? undefined : weakStamp(moment.now),
      },
    ];
    // This phone has now been used today, so its due list outranks an idle phone's.
    const due = await readRecord(tx, dueKey(date));
    if (due && isWeak(due) && date === todayIn(tx.state, moment))
      changes.push({ key: due.key, value: due.value });
    await saveChanges(tx, changes, moment.now);
  });

/** `status` is "done", "skipped" or "snoozed", or "open" to undo. */
export async function answerReminder(app, target, status) {
  await changeAnswer(app, target, (before, { now, timeZone }, { plan }) => {
    const problem =
      status === "snoozed" &&
      snoozeProblem(timetableOn(plan, target.date, timeZone), now);
    if (problem) throw new Refusal(problem);
    return { status, at: now };
  });
  if (status === "done") app.system.buzz();
  await Promise.all(
    [reminderIdOf, snoozeIdOf].map((idOf) =>
      app.scheduler.dismiss(idOf(target.date, target.slotId)),
    ),
  );
}

export const tickReminder = (app, target, isTicked) =>
  answerReminder(app, target, isTicked ? "done" : "open");

export const tickSteps = (app, target, stepIds, isTicked) =>
  changeAnswer(app, target, ({ stepsDone }) => ({
    stepsDone: [
      ...stepsDone.filter((id) => !stepIds.includes(id)),
      ...(isTicked ? stepIds : []),
    ].sort((first, second) => first - second),
  }));
