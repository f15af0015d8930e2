import { BASE_HABITS, EVERY_DAY } from "./options.js";

export const DEFAULT_PROFILE = {
  wakeTime: "07:00",
  bedTime: "23:00",
  weekendShiftMin: 0,
  weekendDays: [0, 6],
  windDownMin: 60,
  weightKg: 70,
  sex: "unspecified",
  activity: "moderate",
  bottleMl: 500,
  sittingHours: 8,
  tone: "balanced",
  unitSystem: "metric",
};

const DEFAULT_PARAMS = {
  sleep: {},
  hydration: { ownTargetMl: null, delays: {} },
  movement: {
    sittingStart: null,
    days: EVERY_DAY,
    intervalMin: 60,
    delays: {},
  },
  screen: { checkIns: 3, windowMin: 10, delays: {} },
  nutrition: { cutoffMin: 180 },
};

export const HABIT_DEFAULTS = {
  enabled: true,
  toneOverride: null,
  sourceLifestyleId: null,
};

export const DEFAULT_HABITS = BASE_HABITS.map((id) => ({
  id,
  category: id,
  ...HABIT_DEFAULTS,
  params: DEFAULT_PARAMS[id],
}));

export const DEFAULT_NOTES = {
  lastTuneUp: null,
  dismissedTuneUps: [],
  blockedCreators: [],
};

export const DEFAULT_PLAN = {
  profile: DEFAULT_PROFILE,
  habits: DEFAULT_HABITS,
  lifestyles: [],
  notes: DEFAULT_NOTES,
};

export const BLANK_ITEM = {
  category: "custom",
  title: "",
  rule: { kind: "afterWake", minutes: 60 },
  days: EVERY_DAY,
  checklist: null,
};

export const BLANK_LIFESTYLE = {
  title: "",
  description: "",
  tags: [],
  priceTier: null,
  items: [],
};
