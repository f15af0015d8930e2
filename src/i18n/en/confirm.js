export const confirm = {
  discard: {
    title: "Discard your changes?",
    body: "Your saved plan stays as it is.",
    action: "Discard",
  },
  removeHabit: {
    title: "Delete {{name}}?",
    body: "Its reminders stop. Your history stays.",
    action: "Delete habit",
  },
  removeItem: {
    title: "Remove {{name}}?",
    body: "The item and its steps leave this draft.",
    action: "Remove item",
  },
  deleteDraft: {
    title: "Delete this draft?",
    body: "This can’t be undone.",
    action: "Delete draft",
  },
  withdraw: {
    title: "Withdraw this lifestyle?",
    body: "It leaves the Store and its link stops working. People who adopted or bought it keep it, and you can publish it again.",
    action: "Withdraw",
  },
  updateLifestyle: {
    title: "Update this lifestyle?",
    body: "The new version replaces its items, including any edits you made to them.",
    action: "Update",
  },
  buyWhileLocked: {
    title: "Adopting also needs a subscription",
    body: "Your trial has ended. You can buy this lifestyle and read its steps now, but adding it to your day needs a subscription.",
    action: "Buy anyway",
  },
  block: {
    title: "Block {{name}}?",
    body: "Their lifestyles are hidden from your Store. You can unblock them in Settings.",
    action: "Block this creator",
  },
  deleteAccount: {
    title: "Delete your account?",
    body: "Your plan, history and lifestyles are erased from the server and this phone, for good. To keep a copy, export a backup first. A subscription must be cancelled in your app store.",
    action: "Delete account",
  },
  undoRestore: {
    title: "Go back to your earlier plan?",
    body: "The plan you had before the last restore comes back. All history stays.",
    action: "Undo last restore",
  },
  setAside: {
    title: "Carry on without the damaged part?",
    body: "Dotwell can set the damaged part aside, without deleting it, and carry on. Signing in or restoring a backup brings back what it held.",
    action: "Set it aside",
  },
};
