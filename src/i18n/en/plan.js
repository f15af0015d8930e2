export const welcome = {
  headline: "A steadier day, one dot at a time.",
  pitch:
    "Reminders to sleep, drink, move and eat well, timed to your day. Silent once you wind down.",
  continueOffline: "Continue offline",
  trial: "Free for 14 days. No card needed.",
};

export const quiz = {
  progress: "Step {{position}} of {{total}}",
  next: "Next",
  finish: "Plan my day",
  quickStart: "Quick Start",
  quickStartHint:
    "In a hurry? We can fill in the rest, and you can change it all later.",
  notMedical:
    "This target is a rule of thumb, not medical advice. You can set your own in Habits.",
  levels: {
    low: "Mostly seated, with little exercise.",
    moderate: "On your feet often, or exercising a few times a week.",
    high: "Physical work, or hard training on most days.",
  },
  steps: {
    hours: {
      title: "When does your day start and end?",
      hint: "Early starts and night shifts both work.",
    },
    weekend: {
      title: "Do your weekends run later?",
      hint: "Waking and bedtime move together.",
    },
    body: {
      title: "A little about you",
      hint: "This only sets your water target.",
    },
    activity: {
      title: "How active are you?",
      hint: "Think of an ordinary week.",
    },
    bottle: {
      title: "How big is your bottle?",
      hint: "You’ll get one reminder for each refill.",
    },
    sitting: {
      title: "How long do you sit each day?",
      hint: "We’ll break it up with a few minutes of movement.",
    },
    checkIns: {
      title: "How often will you check social media?",
      hint: "Each check-in has a start and an end.",
    },
    tone: {
      title: "How should we nudge you?",
      hint: "You can change this for each habit later.",
    },
  },
};

export const fields = {
  wakeTime: "Wake time",
  bedTime: "Bedtime",
  inBed: "{{duration}} in bed",
  weekendShiftMin: "Weekend shift",
  weekendHours: "At weekends you wake at {{wake}} and go to bed at {{bed}}.",
  weekendDays: "Weekend days",
  shortNight: "This leaves only {{duration}} of sleep before {{weekday}}.",
  windDownMin: "Wind-down length",
  weightKg: "Weight",
  sex: "Sex",
  activity: "Activity",
  bottleMl: "Bottle size",
  ownTargetMl: "Own target",
  ownTargetHint: "Leave your own target empty to use the suggested {{amount}}.",
  refills_one: "{{count}} refill of your {{bottle}} bottle",
  refills_other: "{{count}} refills of your {{bottle}} bottle",
  sittingStart: "Sitting starts",
  followsWaking: "2 h after you wake",
  followWaking: "Start 2 h after I wake instead",
  sittingHours: "Sitting hours",
  sittingDays: "Days you sit",
  intervalMin: "Break every",
  checkIns: "Check-ins a day",
  windowMin: "Length of each",
  cutoffMin: "Eating cutoff before bed",
  cutoffHint:
    "If this falls after screens-off, it rings at screens-off instead.",
  tone: "Tone",
};

export const highWater = {
  title: "{{amount}} is a lot of water",
  body: "Drinking far more than you need can be harmful. If you’re unsure, choose the lower target and ask a doctor.",
  lower: "Lower it to {{amount}}",
  keep: "Keep {{amount}}",
};

export const preview = {
  yourDay: "Your day",
  weekday: "Weekday",
  weekend: "Weekend",
  wake: "Wake {{time}}",
  quietFrom: "Quiet from {{time}}",
  count_one: "{{count}} reminder",
  count_other: "{{count}} reminders",
  dropped: "Left out, to keep your quiet hours quiet",
};

export const habits = {
  habit: "Habit",
  switchedOff: "Habit · off",
  new: "New habit",
  add: "Add a habit",
  lifestyleDetails: "Details and updates",
  today_one: "{{count}} reminder today",
  today_other: "{{count}} reminders today",
  perDay_one: "{{count}} reminder a day",
  perDay_other: "{{count}} reminders a day",
  summaries: {
    sleep: "{{wake}} to {{bed}}",
    hydration_one: "{{amount}} in {{count}} refill",
    hydration_other: "{{amount}} in {{count}} refills",
    movement: "Every {{interval}} for {{sitting}}",
    screen_one: "{{count}} check-in of {{duration}}",
    screen_other: "{{count}} check-ins of {{duration}}",
    nutrition: "Cutoff {{duration}} before bed",
  },
};

export const item = {
  name: "Name",
  category: "Category",
  when: "When",
  time: "Time",
  days: "Days",
  rules: {
    afterWake: "After waking",
    beforeBed: "Before bed",
    clock: "At a time",
  },
  onWaking: "On waking",
  timed: {
    afterWake: "{{duration}} after waking",
    beforeBed: "{{duration}} before bed",
  },
  checklist: "Checklist",
  step: "Step {{position}}",
  addStep: "Add a step",
  timer: "Timer",
  optional: "Optional",
  moveUp: "Move up: {{name}}",
  moveDown: "Move down: {{name}}",
  remove: "Remove: {{name}}",
};
