import { DateTime } from "luxon";

const IOS_PENDING_LIMIT = 64;

/** The parts of expo-notifications that the adapter uses, with the behaviour of `platform`, "ios" or "android". */
export function createFakeNotifications(platform, clock) {
  const responseListeners = new Set();
  const state = {
    requests: new Map(),
    scheduleCallCount: 0,
    channelIds: [],
    categories: new Map(),
    dismissedIds: [],
    rejectedId: null,
    lastResponse: null,
    userGrantsPermission: true,
    // A fresh Android install reports "denied", although the user has not been asked.
    permission: {
      status: platform === "android" ? "denied" : "undetermined",
      granted: false,
      canAskAgain: true,
    },
  };

  /** A calendar trigger is resolved in the device's current zone. */
  function getFireInstant({
    type,
    date,
    repeats,
    channelId,
    ...calendarFields
  }) {
    if (type === "date") return date;
    if (platform === "android")
      throw new Error(`Trigger type ${type} is not supported on Android`);
    return DateTime.fromObject(calendarFields, {
      zone: clock.region().timeZone,
    }).toMillis();
  }

  return {
    state,
    getFireInstant,
    emitResponse: (response) =>
      Promise.all([...responseListeners].map((listener) => listener(response))),

    AndroidImportance: { HIGH: 6 },
    setNotificationHandler(handler) {
      state.foregroundHandler = handler;
    },
    setNotificationChannelAsync: async (channelId) =>
      state.channelIds.push(channelId),
    async setNotificationCategoryAsync(categoryId, actions) {
      if (/[:-]/.test(categoryId))
        throw new Error(`Category id ${categoryId} contains ":" or "-"`);
      state.categories.set(categoryId, actions);
    },
    async scheduleNotificationAsync(request) {
      state.scheduleCallCount += 1;
      if (request.identifier === state.rejectedId)
        throw new Error(`Injected failure for ${request.identifier}`);
      const isPast = getFireInstant(request.trigger) <= clock.now();
      if (isPast && platform === "ios")
        throw new Error(`The trigger of ${request.identifier} is in the past`);
      if (!isPast) state.requests.set(request.identifier, request);
      // iOS evicts the request that was added first, whatever its fire time.
      if (platform === "ios" && state.requests.size > IOS_PENDING_LIMIT)
        state.requests.delete([...state.requests.keys()][0]);
    },
    getAllScheduledNotificationsAsync: async () => [...state.requests.values()],
    cancelScheduledNotificationAsync: async (id) => state.requests.delete(id),
    cancelAllScheduledNotificationsAsync: async () => state.requests.clear(),
    dismissNotificationAsync: async (id) => state.dismissedIds.push(id),
    dismissAllNotificationsAsync: async () => {},
    getPermissionsAsync: async () => state.permission,
    async requestPermissionsAsync() {
      const canPrompt =
        state.permission.canAskAgain &&
        (platform === "ios" || state.channelIds.length > 0);
      const granted = state.userGrantsPermission;
      if (canPrompt)
        state.permission = {
          status: granted ? "granted" : "denied",
          granted,
          canAskAgain: granted,
        };
      return state.permission;
    },
    addNotificationResponseReceivedListener(listener) {
      responseListeners.add(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
    getLastNotificationResponse: () => state.lastResponse,
    clearLastNotificationResponse() {
      state.lastResponse = null;
    },
  };
}

export const buildNotificationResponse = (
  actionIdentifier,
  { date, slotId },
) => ({
  actionIdentifier,
  notification: {
    date: 1,
    request: {
      identifier: `${date}/${slotId}`,
      content: { data: { date, slotId } },
    },
  },
});

export const DEFAULT_ACTION_IDENTIFIER =
  "expo.modules.notifications.actions.DEFAULT";
