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

/** The `ReminderScheduler` of a phone. `Notifications` is expo-notifications. */
export function createDeviceScheduler(Notifications, os, clock) {
  const inTurn = createTurns();
  let preparedFor = null;
  // Android drops its alarms at a force stop, yet still lists their requests.
  let trustsList = os !== "android";

  Notifications.setNotificationHandler({
    handleNotification: async ({ request }) => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: Boolean(request.content.sound),
      shouldSetBadge: false,
    }),
  });

  async function prepare(labels) {
    if (preparedFor === JSON.stringify(labels)) return;
    if (os === "android") {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: labels.channel,
        importance: Notifications.AndroidImportance.HIGH,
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
    preparedFor = JSON.stringify(labels);
  }

  async function reconcile(reminders) {
    // iOS keeps the last added, not the soonest.
    const wanted = [...reminders]
      .sort((first, second) => first.at - second.at)
      .slice(0, MAX_PENDING);
    const listed = await Notifications.getAllScheduledNotificationsAsync();
    const held = new Map(
      listed.map(({ identifier, content }) => [
        identifier,
        content.data?.madeFrom ?? "{}",
      ]),
    );

    for (const [id, madeFrom] of held) {
      const overdueMs = clock.now() - JSON.parse(madeFrom).at;
      const isAboutToRing =
        os === "android" && overdueMs >= 0 && overdueMs < MINUTE_MS;
      if (!isAboutToRing && !wanted.some((reminder) => reminder.id === id))
        await Notifications.cancelScheduledNotificationAsync(id);
    }

    const failures = [];
    for (const reminder of wanted) {
      if (trustsList && held.get(reminder.id) === JSON.stringify(reminder))
        continue;
      // One whose time has come meanwhile is refused, which is no fault and must not stop the rest.
      await Notifications.scheduleNotificationAsync(
        requestOf(reminder, os),
      ).catch(
        (error) => reminder.at - clock.now() > 1000 && failures.push(error),
      );
    }
    if (failures.length > 0)
      throw new Refusal("reminders_unscheduled", {}, { cause: failures[0] });
    trustsList = true;
  }

  const permissionStatus = async () =>
    permissionOf(await Notifications.getPermissionsAsync());

  return {
    permissionStatus,

    schedule: (reminders, labels) =>
      inTurn(async () => {
        await prepare(labels);
        await reconcile(reminders).catch(async (error) => {
          // Without permission a system may refuse requests, and Home already says so.
          if ((await permissionStatus()) === "granted") throw error;
        });
      }),

    cancelAll: () =>
      inTurn(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),

    async requestPermission(labels) {
      // Android shows no prompt until a channel exists.
      await inTurn(() => prepare(labels));
      return permissionOf(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      );
    },

    dismiss: (id) =>
      inTurn(async () => {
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
