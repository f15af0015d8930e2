export const tags = {
  morning: "Morning",
  calm: "Calm",
  fitness: "Fitness",
  food: "Food",
  sleep: "Sleep",
  evening: "Evening",
  focus: "Focus",
  strength: "Strength",
  outdoors: "Outdoors",
  budget: "Budget",
};

export const store = {
  search: "Search lifestyles",
  all: "All",
  community: "From the community",
  orders: { newest: "Newest", adopted: "Most adopted" },
  free: "Free",
  paid: "Paid",
  bought: "Bought",
  adopted: "Adopted",
  dailyItems_one: "{{count}} daily item",
  dailyItems_other: "{{count}} daily items",
  adoptions_one: "{{count}} adoption",
  adoptions_other: "{{count}} adoptions",
  emptyTitle: "Nothing matches",
  emptyBody: "Try fewer words, or another tag.",
};

export const lifestyle = {
  title: "Lifestyle",
  atYourTimes: "At your times",
  adopt: "Adopt",
  adoptAgain: "Adopt again",
  buy: "Buy",
  share: "Share",
  locked: "Buy this lifestyle once to see its steps and adopt it.",
  inYourPlan: "This lifestyle is in your plan",
  update: "Update to version {{version}}",
  remove: "Remove lifestyle",
  removeTitle: "Remove {{title}}?",
  removeBody: "Its items leave your plan. Your history stays.",
  switchedOff: "When you adopted it, these were switched off: {{habits}}.",
  removeAndSwitchBack: "Remove and switch them back on",
  report: "Report this lifestyle",
  reportTitle: "What’s wrong with it?",
  reportBody:
    "A moderator will take a look. The creator won’t see who reported it.",
  reported: "Thank you. Your report has been sent.",
  goneTitle: "No longer available",
  blockedTitle: "You blocked this creator",
};

export const adopt = {
  title: "Adopt {{title}}",
  modes: {
    overlay: {
      name: "Overlay",
      hint: "Add it to the habits you have.",
      confirm: "Confirm overlay",
    },
    replace: {
      name: "Replace",
      hint: "Switch your own habits off and follow this.",
      confirm: "Confirm replace",
    },
  },
  goingOff: "These will be switched off",
  includeLifestyles: "Switch my other lifestyles off too",
  staying: "Staying on: {{lifestyles}}",
  renews:
    "Your edits to this lifestyle’s items will be replaced by the originals.",
  new: "New",
  previousDay: "Previous day",
  nextDay: "Next day",
  moved: "Moved from {{time}}",
  dropped: "Left out: it falls in your quiet hours",
  done: "{{title}} is now part of your day.",
};

export const share = {
  by: "By {{name}}",
  open: "Open in Dotwell",
  about:
    "Dotwell fits this routine to your own waking and bedtime, and reminds you gently.",
};

export const studio = {
  title: "Creator studio",
  pitch: "Turn a routine that works for you into one that others can follow.",
  emptyTitle: "No lifestyles yet",
  emptyBody:
    "Begin with a blank page or with your own day. Drafts save on this phone as you type.",
  new: "New lifestyle",
  fromDay: "Start from my day",
  pickHabits:
    "Tick the habits that you want to include. Your weight and water amounts always stay out.",
  editTitle: "Your lifestyle",
  untitled: "Untitled",
  you: "You",
  fields: { title: "Title", description: "Description" },
  tags: "Tags",
  ownTag: "A tag of your own",
  addTag: "Add tag",
  price: "Price",
  items: "Items",
  itemCount: "{{used}} of {{max}}",
  addItem: "Add an item",
  duplicate: "Duplicate",
  needsAttention: "Open this item to fix it",
  preview: "Preview",
  keepEditing: "Keep editing",
  saveDraft: "Save draft",
  savedHere: "Saved on this phone",
  publish: "Publish",
  openInStore: "View and share",
  statuses: {
    draft: "Draft",
    published: "Published",
    withdrawn: "Withdrawn",
    hidden: "Hidden",
  },
  version: "Version {{version}}",
  unpublishedEdits: "Unpublished edits",
  hiddenTitle: "A moderator hid this lifestyle",
  done: {
    draft: "Your draft is saved to your account.",
    publish: "Your lifestyle is in the Store.",
    withdraw: "Your lifestyle has left the Store.",
  },
  rulesTitle: "Before you publish",
  rules: [
    "Keep it safe: no medical claims, extreme diets or dangerous exercise.",
    "Be kind: nothing hateful, sexual or shaming.",
    "Share your own work, with no adverts or personal details.",
  ],
  creatorName: "Creator name",
  creatorNameHint: "Shown on all your lifestyles. Your email address never is.",
  agreeAndPublish: "Agree and publish",
};

export const moderation = {
  title: "Moderation",
  views: { reported: "Reported", recent: "Recent", hidden: "Hidden" },
  reasons: {
    unsafe: "Unsafe advice",
    offensive: "Offensive content",
    spam: "Spam or adverts",
    copied: "Copied work",
  },
  empty: "Nothing to look at here",
  reportedFor: "Reports: {{reasons}}",
  hiddenFor: "Reason: {{reason}}",
  hide: "Hide",
  hideTitle: "Hide {{title}}?",
  reason: "Reason",
  reasonHint:
    "The creator will see this. People who adopted the lifestyle keep it.",
  restore: "Restore",
  dismiss: "Dismiss reports",
};
