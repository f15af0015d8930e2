// Simulated users for the tune-up rules. docs/tune-ups.md describes the model.
import { BASE_HABITS } from "../../constants/options.js";
import { dayLogOf } from "../../utils/progress/dayLog.js";
import { layOutDay } from "../../utils/schedule/layout.js";
import { addDays, datesBetween } from "../../utils/time/dates.js";
import { MINUTE_MS } from "../../utils/time/minutes.js";
import { suggestTuneUp } from "../../utils/tuneUps/suggest.js";
import { buildPlan } from "./builders.js";
import { buildDayRecords } from "./history.js";
import { createRandom } from "./random.js";
import { THURSDAY, TODAY } from "./time.js";

const PLAN = buildPlan();
// The cutoff is its habit's only slot, so missing it is the "ignored" pattern.
const SLOT_IDS = layOutDay(PLAN, THURSDAY)
  .slots.filter(({ role }) => role !== "cutoff")
  .map(({ id }) => id);

/** Returns { date: log } for the `dayCount` days before today. */
export function buildDayLogs(chooseAnswer, dayCount = 14) {
  const dates = datesBetween(addDays(TODAY, -dayCount), addDays(TODAY, -1));
  return Object.fromEntries(
    dates.map((date) => [
      date,
      dayLogOf(buildDayRecords({ plan: PLAN, date, chooseAnswer })),
    ]),
  );
}

function createSimulatedResponder(random, patternKind, subjectId) {
  const baseDoneRate = random.nextInteger(60, 95) / 100;
  const plantedDoneRate = random.nextInteger(0, 15) / 100;
  const plantedDelayMin = random.nextInteger(25, 60);

  return (slot) => {
    const isSubject = slot.id === subjectId || slot.habitId === subjectId;
    const isLate = isSubject && patternKind === "late";
    const doneRate = isSubject && !isLate ? plantedDoneRate : baseDoneRate;
    if (!random.nextBoolean(doneRate)) return null;
    const delayMin = random.nextInteger(0, 10) + (isLate ? plantedDelayMin : 0);
    return { status: "done", delayMs: delayMin * MINUTE_MS };
  };
}

/**
 * For `patternKind` "missed", "late" or "ignored", returns the fraction of users whose planted
 * pattern is suggested. For "none", returns the fraction who get any suggestion.
 */
export function measureSuggestionRate(patternKind, { seed, userCount }) {
  const random = createRandom(seed);
  let hitCount = 0;

  for (let userIndex = 0; userIndex < userCount; userIndex++) {
    const candidateIds = patternKind === "ignored" ? BASE_HABITS : SLOT_IDS;
    const subjectId =
      patternKind === "none" ? null : random.pickElement(candidateIds);
    const logs = buildDayLogs(
      createSimulatedResponder(random, patternKind, subjectId),
    );
    const suggestion = suggestTuneUp(PLAN, logs, TODAY, "UTC");
    const isHit = subjectId
      ? suggestion?.id === `${patternKind}:${subjectId}`
      : suggestion !== null;
    if (isHit) hitCount += 1;
  }
  return hitCount / userCount;
}
