import { setImmediate as flushTasks } from "node:timers/promises";
import { createDeviceScheduler } from "../../device/scheduler.js";
import { createFakeClock } from "../../test/fakes/fakeClock.js";
import {
  DEFAULT_ACTION_IDENTIFIER,
  buildNotificationResponse,
  createFakeNotifications,
} from "../../test/fakes/fakeNotifications.js";
import {
  launchAppWithPlan,
  rebuildPendingReminders,
} from "../../test/helpers/testApp.js";
import { TODAY, parseLocalTime } from "../../test/helpers/time.js";
import { times } from "../../utils/common/collections.js";
import { MINUTE_MS } from "../../utils/time/minutes.js";

const LABELS = {
  channel: "Reminders",
  done: "Done",
  snooze: "Snooze 10 min",
  skip: "Skip",
};
const WAKE_SLOT = { date: TODAY, slotId: "sleep.wake.1" };

const listSortedIds = (reminders) => reminders.map(({ id }) => id).sort();

describe.each(["ios", "android"])("on %s", (platform) => {
  let clock;
  let notifications;
  let scheduler;
  let reminders;

  const listScheduledIds = () =>
    [...notifications.state.requests.keys()].sort();

  beforeEach(async () => {
    clock = createFakeClock();
    notifications = createFakeNotifications(platform, clock);
    scheduler = createDeviceScheduler(notifications, platform, clock);
    reminders = await rebuildPendingReminders(await launchAppWithPlan());
  });

  test("each reminder fires at its instant", async () => {
    await scheduler.schedule(reminders, LABELS);
    const fireInstants = [...notifications.state.requests.values()].map(
      ({ trigger }) => notifications.getFireInstant(trigger),
    );
    expect(fireInstants).toEqual(reminders.map(({ at }) => at));
  });

  test("after a zone change with the app closed, only iOS follows the wall clock", async () => {
    await scheduler.schedule(reminders, LABELS);
    clock.setTimeZone("Asia/Tokyo");
    const { trigger } = notifications.state.requests.get(
      `${TODAY}/sleep.screensOff.1`,
    );
    const expectedZone = platform === "ios" ? "Asia/Tokyo" : "Europe/London";
    expect(notifications.getFireInstant(trigger)).toBe(
      parseLocalTime(`${TODAY}T22:00`, expectedZone),
    );
  });

  test("a rebuild reschedules only the reminders that differ", async () => {
    await scheduler.schedule(reminders, LABELS);
    await scheduler.schedule(
      reminders.with(3, { ...reminders[3], body: "Changed" }),
      LABELS,
    );
    expect(notifications.state.scheduleCallCount).toBe(reminders.length + 1);
  });

  test("after invalidateAlarms, only Android reschedules unchanged reminders", async () => {
    await scheduler.schedule(reminders, LABELS);
    scheduler.invalidateAlarms();
    await scheduler.schedule(reminders, LABELS);
    expect(notifications.state.scheduleCallCount).toBe(
      reminders.length * (platform === "android" ? 2 : 1),
    );
  });

  test("overlapping rebuilds end with exactly the last list", async () => {
    const lists = [
      reminders.slice(0, 30),
      reminders.slice(20),
      reminders.slice(10, 40),
    ];
    await Promise.all(lists.map((list) => scheduler.schedule(list, LABELS)));
    expect(listScheduledIds()).toEqual(listSortedIds(lists[2]));
  });

  test("the cap keeps the earliest 64", async () => {
    const manyReminders = times(80, (index) => ({
      ...reminders[0],
      id: `id-${index}`,
      at: reminders[0].at + index * MINUTE_MS,
      wall: null,
    }));
    await scheduler.schedule(manyReminders, LABELS);
    expect(listScheduledIds()).toEqual(
      listSortedIds(manyReminders.slice(0, 64)),
    );
  });

  test("a reminder whose time has passed does not stop the rest", async () => {
    clock.setLocalTime(`${TODAY}T07:01`);
    await scheduler.schedule(reminders, LABELS);
    expect(listScheduledIds()).toEqual(listSortedIds(reminders.slice(1)));
  });

  test("a rejected future reminder is reported after the rest are scheduled", async () => {
    await scheduler.requestPermission(LABELS);
    notifications.state.rejectedId = reminders[0].id;
    await expect(scheduler.schedule(reminders, LABELS)).rejects.toThrow(
      "reminders_unscheduled",
    );
    expect(listScheduledIds()).toEqual(listSortedIds(reminders.slice(1)));
  });

  test.each([
    ["sleep.wake.1", ["Done", "Snooze 10 min", "Skip"]],
    ["sleep.screensOff.1", ["Done", "Skip"]],
  ])("%s offers the buttons %j", async (slotId, expectedTitles) => {
    await scheduler.schedule(reminders, LABELS);
    const { categoryIdentifier } = notifications.state.requests.get(
      `${TODAY}/${slotId}`,
    ).content;
    expect(
      notifications.state.categories
        .get(categoryIdentifier)
        .map(({ buttonTitle }) => buttonTitle),
    ).toEqual(expectedTitles);
  });

  test("dismiss removes one reminder, pending or displayed", async () => {
    await scheduler.schedule(reminders, LABELS);
    await scheduler.dismiss(reminders[0].id);
    expect(listScheduledIds()).toEqual(listSortedIds(reminders.slice(1)));
    expect(notifications.state.dismissedIds).toEqual([reminders[0].id]);
  });

  test("cancelAll empties the pending list", async () => {
    await scheduler.schedule(reminders, LABELS);
    await scheduler.cancelAll();
    expect(listScheduledIds()).toEqual([]);
  });

  test("a reminder is displayed while the app is in the foreground", async () => {
    const behaviour =
      await notifications.state.foregroundHandler.handleNotification({
        request: { content: { sound: "default" } },
      });
    expect(behaviour).toEqual({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    });
  });

  test("permission is undetermined on a fresh install", async () => {
    expect(await scheduler.permissionStatus()).toBe("undetermined");
  });

  test.each([
    [true, "granted"],
    [false, "denied"],
  ])(
    "a permission prompt answered with %s gives %s",
    async (userGrantsPermission, expectedStatus) => {
      notifications.state.userGrantsPermission = userGrantsPermission;
      expect(await scheduler.requestPermission(LABELS)).toBe(expectedStatus);
    },
  );

  test("a tap on the notification body is delivered as open", async () => {
    const listener = jest.fn();
    scheduler.onResponse(listener);
    await notifications.emitResponse(
      buildNotificationResponse(DEFAULT_ACTION_IDENTIFIER, WAKE_SLOT),
    );
    expect(listener).toHaveBeenCalledWith({ action: "open", slot: WAKE_SLOT });
  });

  describe("the response that starts the app", () => {
    const response = buildNotificationResponse("done", WAKE_SLOT);

    beforeEach(() => {
      notifications.state.lastResponse = response;
    });

    test("is delivered once, although it also arrives as an event", async () => {
      const listener = jest.fn();
      scheduler.onResponse(listener);
      await notifications.emitResponse(response);
      expect(listener.mock.calls).toEqual([
        [{ action: "done", slot: WAKE_SLOT }],
      ]);
    });

    test("is cleared only after the listener has saved it", async () => {
      let finishSave;
      scheduler.onResponse(
        () => new Promise((resolve) => (finishSave = resolve)),
      );
      await flushTasks();
      expect(notifications.state.lastResponse).toBe(response);
      finishSave();
      await flushTasks();
      expect(notifications.state.lastResponse).toBeNull();
    });
  });
});
