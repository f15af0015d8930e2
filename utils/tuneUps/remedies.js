// Ordinary edits that answer a pattern.
import { RANGES } from "../../constants/limits.js";

import { withHabitFields, withParams, withProfile } from "../plan/edits.js";
import { findHabit, isBaseHabit } from "../plan/habits.js";
import { usualSittingStart } from "../schedule/habitRules.js";
import { onClock, toMinute, toTime } from "../time/minutes.js";

export function withSlotLater(plan, { habitId, role, position }, minutes) {
  const { wakeTime, windDownMin } = plan.profile;
  const { delays, cutoffMin, rule } = findHabit(plan, habitId).params;
  if (role === "wake")
    return withProfile(plan, {
      wakeTime: toTime(toMinute(wakeTime) + minutes),
    });
  if (role === "screensOff")
    return withProfile(plan, {
      windDownMin: Math.max(RANGES.windDownMin.min, windDownMin - minutes),
    });
  if (role === "cutoff")
    return withParams(plan, habitId, {
      cutoffMin: Math.max(RANGES.cutoffMin.min, cutoffMin - minutes),
    });
  if (role === "item") {
    const step = rule.kind === "beforeBed" ? -minutes : minutes;
    return withParams(plan, habitId, {
      rule: { ...rule, minutes: onClock(rule.minutes + step) },
    });
  }
  return withParams(plan, habitId, {
    delays: { ...delays, [position]: (delays[position] ?? 0) + minutes },
  });
}

/** The sitting hours end when they did before. */
export function withBreaksAnHourLater(plan) {
  const shorter = withProfile(plan, {
    sittingHours: Math.max(1, plan.profile.sittingHours - 1),
  });
  return withParams(shorter, "movement", {
    sittingStart: toTime(usualSittingStart(plan) + 60),
    delays: {},
  });
}

/** One step lighter, or null where a habit is as light as it gets. */
function lighterSetting(plan, habit) {
  const { bottleMl } = plan.profile;
  const { intervalMin, checkIns, cutoffMin, days } = habit.params;
  const change = (params) => withParams(plan, habit.id, params);
  if (habit.id === "hydration" && bottleMl <= 500)
    return withProfile(change({ delays: {} }), { bottleMl: bottleMl * 2 });
  if (intervalMin < RANGES.intervalMin.max)
    return change({
      intervalMin: Math.min(RANGES.intervalMin.max, intervalMin * 2),
      delays: {},
    });
  if (checkIns > 1)
    return change({ checkIns: Math.ceil(checkIns / 2), delays: {} });
  if (cutoffMin > RANGES.cutoffMin.min)
    return change({ cutoffMin: RANGES.cutoffMin.min });
  if (!isBaseHabit(habit) && days.length > 3)
    return change({ days: days.filter((_, index) => index % 2 === 1) });
  return null;
}

export const withHabitLighter = (plan, id) =>
  lighterSetting(plan, findHabit(plan, id)) ??
  withHabitFields(plan, [id], { enabled: false });

/** Fewer breaks and check-ins, for someone coming back. It is `plan` itself if neither can be lighter. */
export const withLighterDay = (plan) =>
  ["movement", "screen"]
    .map((id) => findHabit(plan, id))
    .filter(({ enabled }) => enabled)
    .reduce(
      (lighter, habit) => lighterSetting(lighter, habit) ?? lighter,
      plan,
    );
