export const progress = {
  title: "Progress",
  streaks: { current: "Current streak", best: "Best streak" },
  days_one: "{{count}} day",
  days_other: "{{count}} days",
  previousYear: "Previous year",
  nextYear: "Next year",
  previousMonth: "Previous month",
  nextMonth: "Next month",
  repairHint: "Open a day to see what was due, or to add a tick you forgot.",
  weeks: "Week by week",
  thisWeek: "This week",
  lastWeek: "Last week",
  completeDays_one: "{{count}} complete day",
  completeDays_other: "{{count}} complete days",
  byHabit: "By habit",
  byTime: "By time of day",
  period: "Last 4 weeks",
  parts: {
    morning: "Morning",
    afternoon: "Afternoon",
    evening: "Evening",
    night: "Night",
  },
  removedLifestyle: "A removed lifestyle",
  empty: "This fills in as your reminders come due.",
  markPaused: "Paused day",
};

export const greeting = {
  title: "Welcome back",
  body: "Life happens. Your dots are all still here, and today is a new one.",
  lighter: "See a lighter plan",
  lighterBody:
    "Fewer movement breaks and check-ins. You can build up again in Habits whenever you like.",
  keep: "Keep my plan",
};

export const tuneUp = {
  title: "A small tune-up?",
  evidence: {
    missed:
      "{{name}} at {{time}}: you did {{done}} of the last {{due}}, and far more of your other reminders.",
    late: "{{name}} at {{time}}: {{late}} of the last {{done}} times, you did it about {{duration}} later.",
    ignored:
      "{{name}}: you did {{done}} of the last {{due}}, and far more of your other habits.",
  },
  startLater: "Start breaks an hour later?",
  move: "Move it to {{time}}?",
  lighter: "Try a lighter setting? {{setting}}.",
  biggerBottle: "Try a {{amount}} bottle, for fewer refills?",
  switchOff: "Switch it off for now?",
  preview: "Preview",
  dismiss: "No thanks",
  apply: "Apply",
  applied: "Your plan is updated.",
  countChange: "Reminders a day: {{after}} instead of {{before}}.",
  resetTimes: "Space them evenly again",
  movedTimes_one: "A tune-up moved {{count}} reminder",
  movedTimes_other: "Tune-ups moved {{count}} reminders",
};

export const backup = {
  title: "Backup",
  pitch: "Your plan and history in one file. No account needed.",
  privacy: "These files aren’t encrypted, so keep them somewhere private.",
  export: "Export backup",
  exportHint: "Your plan, every answer and your drafts.",
  restore: "Restore backup",
  restoreHint:
    "Replaces your plan, which you can undo, and merges history. Newer answers stay.",
  csv: "Export history as CSV",
  csvHint: "One row for each reminder, for a spreadsheet.",
  working: "Working on it…",
  previewTitle: "Restore this backup?",
  facts: {
    madeOn: "Made on",
    plan: "Plan",
    history: "History",
    drafts: "Drafts",
  },
  answersSince: "Answers since {{date}}: {{answers}}",
  confirm: "Restore",
  restored: "Your backup is restored.",
  columns: {
    date: "Date",
    time: "Planned time",
    habit: "Category",
    reminder: "Reminder",
    outcome: "Outcome",
    answeredAt: "Answered at",
  },
};
