export const RANGES = {
  weightKg: { min: 30, max: 250 },
  bottleMl: { min: 200, max: 2000 },
  ownTargetMl: { min: 500, max: 10000 },
  weekendShiftMin: { min: 0, max: 180 },
  windDownMin: { min: 15, max: 180 },
  sittingHours: { min: 0, max: 16 },
  intervalMin: { min: 30, max: 120 },
  checkIns: { min: 1, max: 10 },
  cutoffMin: { min: 120, max: 240 },
  ruleMinutes: { min: 0, max: 1439 },
  delayMin: { min: 1, max: 240 },
  stepSeconds: { min: 5, max: 7200 },
};

export const TEXT_LENGTHS = {
  title: { min: 3, max: 60 },
  itemTitle: { min: 1, max: 60 },
  description: { min: 0, max: 1000 },
  step: { min: 1, max: 280 },
  tag: { min: 1, max: 24 },
  creatorName: { min: 2, max: 40 },
  hideReason: { min: 3, max: 280 },
};

export const COUNTS = {
  items: { min: 1, max: 30 },
  steps: { min: 1, max: 30 },
  tags: { min: 0, max: 8 },
};

export const MIN_REMINDING_MIN = 240;
export const MIN_IN_BED_MIN = 180;
export const SHORT_NIGHT_MIN = 420;
export const HIGH_WATER_TARGET_ML = 4000;
export const MAX_SLOTS_A_DAY = 200;

export const MAX_PENDING = 64;
export const PENDING_HOURS = 48;
export const SNOOZE_MIN = 10;
export const MESSAGE_VARIANTS = 4;

export const DOTS_A_YEAR = 365;
export const TRIAL_DAYS = 14;
export const MAX_PAUSE_DAYS = 90;

export const CODE_DIGITS = 6;
export const CODE_LIFE_MIN = 10;
export const REQUEST_TIMEOUT_MS = 10_000;
export const MAX_BODY_BYTES = 1024 * 1024;
export const MAX_BATCH_RECORDS = 500;
export const MAX_SEARCH_LENGTH = 100;
export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;
