import { SNOOZE_MIN } from "../../constants/limits.js";
import { MINUTE_MS } from "../time/minutes.js";

export const snoozeEnd = (snoozedAt) => snoozedAt + SNOOZE_MIN * MINUTE_MS;

/** The error code for a snooze that would ring in the quiet hours, or null. */
export function snoozeProblem({ wakeAt, boundaryAt }, snoozedAt) {
  if (snoozeEnd(snoozedAt) >= boundaryAt) return "snooze_after_boundary";
  return snoozeEnd(snoozedAt) < wakeAt ? "snooze_before_wake" : null;
}
