export const home = {
  title: "Today",
  streak_one: "{{count}}-day streak",
  streak_other: "{{count}}-day streak",
  reminders: "Reminders",
  doneCount: "{{done}} of {{due}} done",
  nothingDue: "Nothing due",
  doneEarlier: "Done earlier",
  when: { now: "Now", next: "Next", tomorrow: "Tomorrow" },
  rest: {
    closed: {
      title: "That’s all for today",
      body: "Dotwell stays quiet until you wake. Rest well.",
    },
    clear: {
      title: "No more reminders today",
      body: "The rest of the day is yours.",
    },
  },
};

export const dots = {
  day: "Day {{day}} of 365",
  year: "Year {{year}}",
  summary:
    "Year of dots, at day {{day}} of 365. Complete days: {{complete}}. Partly done: {{partial}}. Paused: {{paused}}.",
  today: "Today: {{state}}.",
  rule: "A day is complete at 80% of its reminders.",
  states: {
    complete: "Complete",
    partial: "Partly done",
    empty: "Empty",
    paused: "Paused",
    future: "Still to come",
  },
};

export const slots = {
  refillOf: "Refill {{position}} of {{total}}",
  titles: {
    wake: "Wake up",
    screensOff: "Screens off",
    refill: "Refill {{position}}",
    break: "Movement break",
    checkInStart: "Check-in starts",
    checkInEnd: "Check-in ends",
    cutoff: "Eating cutoff",
    item: "Reminder",
  },
  hints: {
    wake: "Let some light in",
    screensOff: "Time to wind down",
    cutoff: "With a recipe for tea",
  },
  kinds: {
    none: "None",
    cardio: "Cardio",
    flexibility: "Flexibility",
    strength: "Strength",
    workout: "Workout",
    recipe: "Recipe",
    todo: "To-do",
  },
  steps_one: "{{count}} step",
  steps_other: "{{count}} steps",
};

export const outcomes = {
  done: "Done",
  skipped: "Skipped",
  missed: "Missed",
  open: "Open",
  paused: "Paused",
  notDue: "Optional",
};

export const reminder = {
  snooze: "Snooze 10 min",
  skip: "Skip",
  isDone: "Marked as done",
  snoozedUntil: "Snoozed until {{time}}",
  timeLeft: "Time left in this check-in",
  timer: { ready: "Start", running: "Pause", paused: "Resume" },
  pastTitle: "That day has ended",
  pastBody:
    "This reminder was for {{date}}, so nothing has been ticked. If you did it, you can tick it on that day.",
  openDay: "Open that day",
  goneTitle: "Not on today’s list",
};

export const notifications = {
  title: "Notifications",
  offTitle: "Notifications are off",
  offBody:
    "Your reminders are all here, but they can’t ring until you allow notifications.",
  actions: {
    denied: "Open system settings",
    undetermined: "Allow notifications",
  },
  states: {
    granted: "Allowed",
    denied: "Denied",
    undetermined: "Not yet allowed",
  },
  exactTitle: "Ring on time",
  exactBody:
    "Android can delay reminders by up to an hour, even past wind-down, unless you allow Dotwell under “Alarms & reminders”.",
  sendTest: "Send a test reminder",
  testSent: "It will ring in a few seconds.",
};

export const notices = {
  keepComing: "Open Dotwell to keep your reminders coming.",
  testTitle: "Test reminder",
  testBody: "It works. Your reminders will look like this.",
  pauseOverTitle: "Your pause has ended",
  pauseOverBody:
    "Open Dotwell when you’re ready, and your reminders will start again.",
};

export const pause = {
  title: "Quiet or pause",
  quietFor: "Quiet for",
  restOfDay: "The rest of the day",
  quietUntil: "Quiet until {{time}}",
  quietHint: "Nothing rings, and your reminders stay in the list.",
  pauseFor: "Pause for illness or a holiday",
  pickDays: "Choose the first day, then the last.",
  pauseHint: "Paused days keep your streak.",
  chosen: "chosen",
  pauseDays_one: "Pause for {{count}} day",
  pauseDays_other: "Pause for {{count}} days",
  pausedThrough: "Paused through {{to}}",
  planned: "Pause planned: {{from}} to {{to}}",
  resume: "Resume",
  callOff: "Cancel the pause",
};
