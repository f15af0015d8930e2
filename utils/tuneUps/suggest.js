import { sum } from "../common/collections.js";
import { changesBetween } from "../plan/planRecords.js";
import { layOutDay, layOutWeek } from "../schedule/layout.js";
import { isValidChange } from "../schemas/record.js";
import { daysBetween, weekdayOf } from "../time/dates.js";
import { findPatterns } from "./patterns.js";
import {
  withBreaksAnHourLater,
  withHabitLighter,
  withSlotLater,
} from "./remedies.js";

const DAYS_BETWEEN_OFFERS = 7;
const RETRY_LATER_MIN = 30;

function remedyFor(plan, { kind, slot, lateMin = RETRY_LATER_MIN }) {
  if (kind === "ignored")
    return { remedy: "lighter", edited: withHabitLighter(plan, slot.habitId) };
  if (kind === "missed" && slot.role === "break" && slot.position === 1) {
    return { remedy: "startLater", edited: withBreaksAnHourLater(plan) };
  }
  const edited = withSlotLater(plan, slot, lateMin);
  const moved = layOutDay(edited, weekdayOf(slot.date)).slots.find(
    ({ id }) => id === slot.id,
  );
  return { remedy: "move", edited, toMinute: moved?.minute };
}

const droppedCount = (plan) =>
  sum(layOutWeek(plan).map(({ dropped }) => dropped.length));

function isWorkable(plan, edited) {
  const changes = changesBetween(plan, edited);
  return (
    changes.length > 0 &&
    changes.every(isValidChange) &&
    droppedCount(edited) <= droppedCount(plan)
  );
}

/** The one suggestion to show today, with the plan it would give, or null. `logs` holds the last 14 ended days. */
export function suggestTuneUp(plan, logs, today, timeZone) {
  const { lastTuneUp, dismissedTuneUps } = plan.notes;
  const isWeekTaken =
    lastTuneUp &&
    daysBetween(lastTuneUp.offeredOn, today) < DAYS_BETWEEN_OFFERS;
  const mayOffer = ({ id }) =>
    !dismissedTuneUps.includes(id) &&
    (!isWeekTaken || (id === lastTuneUp.id && !lastTuneUp.applied));
  return (
    findPatterns(plan, logs, timeZone)
      .filter(mayOffer)
      .map((pattern) => ({
        ...pattern,
        ...remedyFor(plan, pattern),
        opened: plan,
        isNew: !isWeekTaken,
      }))
      .find(({ edited }) => isWorkable(plan, edited)) ?? null
  );
}
