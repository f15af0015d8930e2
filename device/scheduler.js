import { MAX_PENDING } from "../constants/limits.js";
import {
  ACTIONS_WITHOUT_SNOOZE,
  ALL_ACTIONS,
} from "../notifications/reminderScheduler.js";
import { Refusal } from "../utils/common/refusal.js";
import { createTurns } from "../utils/common/turns.js";
import { MINUTE_MS } from "../utils/time/minutes.js";

const CHANNEL = "reminders";

const categoryOf = (actions) => actions.join("_");

function permissionOf({ granted, canAskAgain }) {
  if (granted) return "granted";
  // Android says "denied" before it has ever asked.
  return canAskAgain ? "undetermined" : "denied";
}

/** Only iOS has a one-off trigger that follows the wall clock into another zone. */
function triggerOf({ at, wall }, os) {
  if (os !== "ios" || wall === null)
    return { type: "date", date: at, channelId: CHANNEL };
  const [year, month, day, hour, minute, second] = new Date(wall)
    .toISOString()
    .split(/\D/)
    .map(Number);
  return {
    type: "calendar",
    year,
    month,
    day,
    hour,
    minute,
    second,
    repeats: false,
  };
}

function requestOf(reminder, os) {
  const { id, title, body, sound, actions, slot } = reminder;
  return {
    identifier: id,
    trigger: triggerOf(reminder, os),
    content: {
      title,
      body,
      sound,
      ...(actions.length > 0 && { categoryIdentifier: categoryOf(actions) }),
      // Each system reports a trigger in its own way, so a request carries what it was made from.
      data: { ...slot, madeFrom: JSON.stringify(reminder) },
    },
  };
}

/** The `ReminderScheduler` for `os`, "ios" or "android". `Notifications` is the expo-notifications module. */
export function createDeviceScheduler(Notifications, os, clock) {
  const runSerially = createTurns();
  let registeredLabelsJson = null;
  // A force stop on Android cancels the alarms but keeps their requests listed.
  let areAlarmsStale = os === "android";

  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: Boolean(request.content.sound),
      shouldSetBadge: false,
    }),
  });

  async function registerCategories(labels) {
    if (registeredLabelsJson === JSON.stringify(labels)) return;
    if (os === "android") {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: labels.channel,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      });
    }
    for (const actions of [ALL_ACTIONS, ACTIONS_WITHOUT_SNOOZE]) {
      // Without coming to the foreground, iOS can end the app before the answer is saved.
      const buttons = actions.map((identifier) => ({
        identifier,
        buttonTitle: labels[identifier],
        options: { opensAppToForeground: true },
      }));
      await Notifications.setNotificationCategoryAsync(
        categoryOf(actions),
        buttons,
      );
    }
    registeredLabelsJson = JSON.stringify(labels);
  }

  async function reconcileRequests(reminders) {
    // iOS keeps the 64 requests added last, not the earliest.
    const expectedReminders = [...reminders]
      .sort((first, second) => first.at - second.at)
      .slice(0, MAX_PENDING);
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    const scheduledJsonById = new Map(
      requests.map(({ identifier, content }) => [
        identifier,
        content.data?.madeFrom ?? "{}",
      ]),
    );

    for (const [id, reminderJson] of scheduledJsonById) {
      const overdueMs = clock.now() - JSON.parse(reminderJson).at;
      const isAboutToFire =
        os === "android" && overdueMs >= 0 && overdueMs < MINUTE_MS;
      const isExpected = expectedReminders.some(
        (reminder) => reminder.id === id,
      );
      if (!isAboutToFire && !isExpected)
        await Notifications.cancelScheduledNotificationAsync(id);
    }

    const errors = [];
    for (const reminder of expectedReminders) {
      if (
        !areAlarmsStale &&
        scheduledJsonById.get(reminder.id) === JSON.stringify(reminder)
      )
        continue;
      try {
        await Notifications.scheduleNotificationAsync(requestOf(reminder, os));
      } catch (error) {
        // iOS rejects a reminder whose time passed during this loop, which is not a failure.
        if (reminder.at - clock.now() > 1000) errors.push(error);
      }
    }
    if (errors.length > 0)
      throw new Refusal("reminders_unscheduled", {}, { cause: errors[0] });
    areAlarmsStale = false;
  }

  const permissionStatus = async () =>
    permissionOf(await Notifications.getPermissionsAsync());

  return {
    permissionStatus,

    schedule: (reminders, labels) =>
      runSerially(async () => {
        await registerCategories(labels);
        await reconcileRequests(reminders).catch(async (error) => {
          // Without permission a system may refuse requests, and Home already says so.
          if ((await permissionStatus()) === "granted") throw error;
        });
      }),

    /** Android chooses an exact or inexact alarm at scheduling time, so a permission change needs a full reschedule. */
    invalidateAlarms() {
      areAlarmsStale = os === "android";
    },

    cancelAll: () =>
      runSerially(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),

    async requestPermission(labels) {
      // Android shows no prompt until a channel exists.
      await runSerially(() => registerCategories(labels));
      return permissionOf(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },

    dismiss: (id) =>
      runSerially(async () => {
        await Notifications.cancelScheduledNotificationAsync(id);
        await Notifications.dismissNotificationAsync(id);
      }),

    onResponse(listener) {
      let lastSeen = null;
      async function deliver(response) {
        if (!response) return;
        const { actionIdentifier, notification } = response;
        // The response that starts the app can arrive both ways.
        const key = `${notification.request.identifier} ${notification.date} ${actionIdentifier}`;
        if (key === lastSeen) return;
        lastSeen = key;
        const { date, slotId } = notification.request.content.data ?? {};
        await listener({
          action: ALL_ACTIONS.includes(actionIdentifier)
            ? actionIdentifier
            : "open",
          slot: slotId ? { date, slotId } : null,
        });
        Notifications.clearLastNotificationResponse();
      }
      const subscription =
        Notifications.addNotificationResponseReceivedListener(deliver);
      deliver(Notifications.getLastNotificationResponse());
      return () => subscription.remove();
    },
  };
}
