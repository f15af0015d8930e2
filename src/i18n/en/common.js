export const common = {
  back: "Back",
  cancel: "Cancel",
  close: "Close",
  continue: "Continue",
  done: "Done",
  everyDay: "Every day",
  listSeparator: ", ",
  loading: "Loading",
  notNow: "Not now",
  offline: "You're offline",
  offlineHint:
    "This needs a connection. Your plan and reminders carry on without one.",
  quoted: "“{{text}}”",
  retry: "Retry",
  save: "Save",
  undo: "Undo",
};

export const tabs = {
  today: "Today",
  habits: "Habits",
  store: "Store",
  settings: "Settings",
  account: "Account",
};

export const shell = {
  faultTitle: "Something got in the way",
  goHome: "Go to Today",
  notFoundTitle: "Nothing here",
  notFoundBody: "This link doesn’t lead to anything in Dotwell.",
};

export const units = {
  kg: "kg",
  lb: "lb",
  ml: "ml",
  oz: "oz",
  h: "h",
  min: "min",
  s: "s",
  minutes_one: "{{count}} min",
  minutes_other: "{{count}} min",
  hours_one: "{{count}} h",
  hours_other: "{{count}} h",
  hoursAndMinutes: "{{hours}} {{minutes}}",
};

export const categories = {
  sleep: "Sleep",
  hydration: "Hydration",
  movement: "Movement",
  screen: "Screen",
  nutrition: "Nutrition",
  custom: "Custom",
};

export const options = {
  default: "Default",
  firm: "Firm",
  balanced: "Balanced",
  gentle: "Gentle",
  female: "Female",
  male: "Male",
  unspecified: "Prefer not to say",
  low: "Low",
  moderate: "Moderate",
  high: "High",
  metric: "kg · ml",
  imperial: "lb · oz",
  system: "System",
  light: "Light",
  dark: "Dark",
};

export const settings = {
  language: "Language",
  units: "Units",
  theme: "Theme",
  windDown: "Wind-down",
  windDownHint:
    "Screens-off is the last reminder of your day. After it, Dotwell stays silent until you wake.",
  retake: "Retake the quiz",
  toneSample: "Sounds like {{sample}}",
  blocked: "Blocked creators",
  unblock: "Unblock",
  version: "Version",
};
