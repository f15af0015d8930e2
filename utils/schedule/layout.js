import { EVERY_DAY } from "../../constants/options.js";
import { memoize } from "../common/collections.js";
import { sessionOf } from "./checkIns.js";
import { dayFrame, isWithinReminderHours } from "./frame.js";
import { slotsOfHabit } from "./habitRules.js";
import { settleCollisions } from "./overlay.js";

/** The one place where a day's slots are made: for the list, every preview and the scheduler. */
export const layOutDay = memoize((plan, weekday) => {
  const frame = dayFrame(plan.profile, weekday);
  const candidateSlots = plan.habits.flatMap((habit) =>
    slotsOfHabit(plan, habit, frame, weekday),
  );
  const isKept = (slot) =>
    sessionOf(slot, candidateSlots).every(({ minute }) =>
      isWithinReminderHours(frame, minute),
    );
  return {
    weekday,
    frame,
    slots: settleCollisions(
      candidateSlots.filter(isKept),
      frame.boundary,
      plan.lifestyles,
    ),
    dropped: candidateSlots.filter((slot) => !isKept(slot)),
  };
});

export const layOutWeek = (plan) =>
  EVERY_DAY.map((weekday) => layOutDay(plan, weekday));

export const hasScheduledSlot = (plan, habitId) =>
  layOutWeek(plan).some(({ slots }) =>
    slots.some((slot) => slot.habitId === habitId),
  );

export const busiestDayCount = (plan) =>
  Math.max(...layOutWeek(plan).map(({ slots }) => slots.length));
