// Where each habit wants its reminders, before the boundary and collisions have their say.
import { MOVEMENT_KINDS } from "../../constants/options.js";
import { times } from "../common/collections.js";
import { findHabit, isBaseHabit } from "../plan/habits.js";
import { toMinute } from "../time/minutes.js";
import { placeClockTime, usualFrame } from "./frame.js";
import { slotIdOf } from "./slotIds.js";
import { refillAmounts } from "./water.js";

const FIRST_REFILL_AFTER_MIN = 30;
const SITTING_AFTER_MIN = 120;

function sleep({ frame }) {
  return [
    { role: "wake", minute: frame.wake },
    { role: "screensOff", minute: frame.boundary },
  ];
}

function hydration({ plan, frame }) {
  const amounts = refillAmounts(plan);
  const total = amounts.length;
  const start = frame.wake + FIRST_REFILL_AFTER_MIN;
  return amounts.map((amountMl, index) => ({
    role: "refill",
    position: index + 1,
    minute: start + Math.round((index * (frame.boundary - start)) / total),
    messageKey: index === total - 1 ? "lastRefill" : "refill",
    total,
    amountMl,
  }));
}

const sittingStartIn = (frame, { sittingStart }) =>
  sittingStart === null
    ? frame.wake + SITTING_AFTER_MIN
    : placeClockTime(frame, toMinute(sittingStart));

export const usualSittingStart = (plan) =>
  sittingStartIn(usualFrame(plan.profile), findHabit(plan, "movement").params);

function movement({ plan, frame, params }) {
  const start = sittingStartIn(frame, params);
  const breaks = Math.floor(
    (plan.profile.sittingHours * 60) / params.intervalMin,
  );
  return times(breaks, (index) => ({
    role: "break",
    position: index + 1,
    minute: start + (index + 1) * params.intervalMin,
    messageKey: MOVEMENT_KINDS[index % MOVEMENT_KINDS.length],
  }));
}

function screen({ frame, params: { checkIns, windowMin } }) {
  const part = (frame.boundary - frame.wake) / checkIns;
  return times(checkIns, (index) => {
    const minute = frame.wake + Math.round((index + 0.5) * part);
    const session = { position: index + 1, windowMin };
    return [
      { ...session, role: "checkInStart", minute },
      { ...session, role: "checkInEnd", minute: minute + windowMin },
    ];
  }).flat();
}

function nutrition({ frame, params }) {
  return [
    {
      role: "cutoff",
      minute: Math.min(frame.bed - params.cutoffMin, frame.boundary),
    },
  ];
}

export function minuteOfRule(frame, { kind, minutes }) {
  if (kind === "afterWake") return frame.wake + minutes;
  if (kind === "beforeBed") return frame.bed - minutes;
  return placeClockTime(frame, minutes);
}

function item({ frame, params: { title, rule, checklist } }) {
  return [
    {
      role: "item",
      minute: minuteOfRule(frame, rule),
      messageKey: checklist?.kind ?? "item",
      title,
      checklist,
    },
  ];
}

const BASE_RULES = { sleep, hydration, movement, screen, nutrition };

export function slotsOfHabit(plan, habit, frame, weekday) {
  const { params } = habit;
  if (!habit.enabled || params.days?.includes(weekday) === false) return [];
  const rule = isBaseHabit(habit) ? BASE_RULES[habit.id] : item;
  return rule({ plan, frame, params }).map(({ position = 1, ...slot }) => ({
    id: slotIdOf(habit.id, slot.role, position),
    habitId: habit.id,
    category: habit.category,
    lifestyleId: habit.sourceLifestyleId,
    tone: habit.toneOverride ?? plan.profile.tone,
    messageKey: slot.role,
    ...slot,
    position,
    minute: slot.minute + (params.delays?.[position] ?? 0),
    movedMin: 0,
  }));
}
