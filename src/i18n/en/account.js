export const account = {
  signIn: "Sign in",
  signOut: "Sign out",
  signedIn: "Signed in",
  signedOut: "Not signed in",
  pitch:
    "An account keeps your plan and dots safe, and the same on every phone.",
  purchases: "Purchases",
  sync: "Sync",
  syncNow: "Sync now",
  syncing: "Syncing…",
  lastSynced: "Last synced",
  never: "Not yet",
  waiting: "Edits waiting",
  noneWaiting: "None",
  historyWaiting: "Your history",
  downloading: "Fetching your earlier months",
  refused: "Kept on this phone, but not synced",
  leaving: {
    title: "Sign out?",
    unsent:
      "Some edits haven’t reached your account yet. If you remove your data from this phone, they’re lost.",
    body: "You can keep your plan and history on this phone, or remove them. What has synced stays in your account.",
    keep: "Keep data on this phone",
    remove: "Remove data from this phone",
  },
};

export const signIn = {
  pitch: "We’ll email you a code. If you’re new, this creates your account.",
  email: "Email",
  sendCode: "Send code",
  checkMail: "Check your email",
  sentTo: "We sent a six-digit code to {{email}}. It works for 10 minutes.",
  code: "Code",
  resend: "Resend code",
  resent: "A new code is on its way.",
  changeAddress: "Change address",
  twoSchedules: {
    title: "Which schedule do you want to keep?",
    body: "Your account: {{account}}\n\nThis phone: {{phone}}\n\nYour ticks are merged either way. Habits that only the other schedule has are kept, switched off.",
    account: "Keep my account’s",
    phone: "Keep this phone’s",
  },
};

export const mail = {
  subject: "Your Dotwell sign-in code",
  body: "Your code is {{code}}\n\nType it into Dotwell to sign in. It works once, for {{duration}}.\n\nIf you didn’t ask for it, you can ignore this email.",
};

export const paywall = {
  subscription: "Subscription",
  title: "Keep shaping your day",
  subscribedTitle: "You’re subscribed",
  daysLeft_one: "{{count}} day left in your trial",
  daysLeft_other: "{{count}} days left in your trial",
  trialOver: "Your trial has ended",
  activeUntil: "{{plan}}, until {{date}}",
  benefits: {
    edit: "Edit every habit, and add your own",
    adopt: "Adopt lifestyles from the Store",
    tune: "Apply tune-ups that fit your real days",
  },
  staysFree:
    "With or without a subscription, your reminders keep ringing and your history stays yours. Paid lifestyles are sold separately.",
  plans: { monthly: "Monthly", annual: "Annual" },
  billed: { monthly: "{{price}} a month", annual: "{{price}} a year" },
  renewal:
    "Billed through your app store. It renews until you cancel it there.",
  thanks: "Thank you. Your subscription is active.",
  restore: "Restore",
  restored: "Your purchases are restored.",
  nothingToRestore: "There are no active purchases to restore.",
};
