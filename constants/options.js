export const LANGUAGES = ["en", "ar", "fr", "es"];
export const LANGUAGE_NAMES = {
  en: "English",
  ar: "العربية",
  fr: "Français",
  es: "Español",
};
export const THEMES = ["system", "light", "dark"];
export const UNIT_SYSTEMS = ["metric", "imperial"];

export const TONES = ["firm", "balanced", "gentle"];
export const SEXES = ["female", "male", "unspecified"];
export const ACTIVITIES = ["low", "moderate", "high"];
export const CHECK_IN_WINDOWS = [10, 15, 20];
/** Sunday is 0. */
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** Each base habit has its category as its id, on every phone. */
export const BASE_HABITS = [
  "sleep",
  "hydration",
  "movement",
  "screen",
  "nutrition",
];
export const CATEGORIES = [...BASE_HABITS, "custom"];
export const TIME_RULES = ["afterWake", "beforeBed", "clock"];
export const CHECKLIST_KINDS = ["workout", "recipe", "todo"];
export const MOVEMENT_KINDS = ["cardio", "flexibility", "strength"];

/** Stored by position: add to the end only. "open" holds ticked steps alone. */
export const ANSWER_STATUSES = ["open", "done", "skipped", "snoozed"];

export const SUBSCRIPTIONS = ["annual", "monthly"];
export const PRICE_TIERS = ["tier1", "tier2", "tier3"];
export const STORE_ORDERS = ["newest", "adopted"];
/** These tags are translated. Creators may add any others. */
export const COMMON_TAGS = [
  "morning",
  "calm",
  "fitness",
  "food",
  "sleep",
  "evening",
  "focus",
  "strength",
  "outdoors",
  "budget",
];
export const REPORT_REASONS = ["unsafe", "offensive", "spam", "copied"];
export const MODERATION_VIEWS = ["reported", "recent", "hidden"];
