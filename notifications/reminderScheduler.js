/**
 * What the app needs from whatever rings. Each entry hands one in.
 *
 * @typedef {object} ReminderScheduler
 * @property {(reminders: PendingReminder[], labels: Labels) => Promise<void>} schedule
 *   Makes the pending list exactly `reminders`.
 * @property {() => Promise<void>} cancelAll Clears every reminder, pending or shown.
 * @property {() => Promise<Permission>} permissionStatus
 * @property {(labels: Labels) => Promise<Permission>} requestPermission
 * @property {(listener: (response: ReminderResponse) => Promise<void>) => () => void} onResponse
 *   Also delivers the response that started the app.
 * @property {(id: string) => Promise<void>} dismiss Removes a reminder that is on show.
 *
 * @typedef {object} PendingReminder
 * @property {string} id
 * @property {number} at The instant to ring.
 * @property {number | null} wall The same time on the wall clock, as UTC fields; null if only `at` will do.
 * @property {string} title
 * @property {string} body
 * @property {boolean} sound
 * @property {Action[]} actions
 * @property {{ date: string, slotId: string } | null} slot Null for a notice.
 *
 * @typedef {{ action: Action | "open", slot: PendingReminder["slot"] }} ReminderResponse
 * @typedef {"done" | "snooze" | "skip"} Action
 * @typedef {"granted" | "denied" | "undetermined"} Permission
 * @typedef {Record<Action | "channel", string>} Labels
 */

export const ALL_ACTIONS = ["done", "snooze", "skip"];
export const ACTIONS_WITHOUT_SNOOZE = ["done", "skip"];

export const reminderIdOf = (date, slotId) => `${date}/${slotId}`;
export const snoozeIdOf = (date, slotId) => `${date}/${slotId}/snooze`;

export const labelsIn = ({ t }) => ({
  channel: t("home.reminders"),
  done: t("common.done"),
  snooze: t("reminder.snooze"),
  skip: t("reminder.skip"),
});
