import { findHabit } from "../../utils/plan/habits.js";
import { habitName, habitSummary } from "./habitText.js";
import { slotTitle } from "./slotText.js";

function offerOf({ remedy, edited, slot, toMinute }, locale) {
  const { t, format } = locale;
  if (remedy === "startLater") return t("tuneUp.startLater");
  if (remedy === "move")
    return t("tuneUp.move", { time: format.time(toMinute) });
  const habit = findHabit(edited, slot.habitId);
  if (!habit.enabled) return t("tuneUp.switchOff");
  if (habit.id === "hydration")
    return t("tuneUp.biggerBottle", {
      amount: format.volume(edited.profile.bottleMl),
    });
  return t("tuneUp.lighter", { setting: habitSummary(edited, habit, locale) });
}

/** The evidence, then the offer. */
export function tuneUpText(suggestion, locale) {
  const { kind, slot, opened, done, due, lateCount, lateMin = 0 } = suggestion;
  const name =
    kind === "ignored"
      ? habitName(findHabit(opened, slot.habitId), locale)
      : locale.embed(slotTitle({ ...slot, variant: undefined }, locale));
  const evidence = locale.t(`tuneUp.evidence.${kind}`, {
    name,
    done,
    due,
    late: lateCount,
    time: locale.format.time(slot.minute),
    duration: locale.format.duration(lateMin),
  });
  return `${evidence} ${offerOf(suggestion, locale)}`;
}
