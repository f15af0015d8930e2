import { createSignal } from "../../utils/common/signal.js";
import { knobs, turnKnobs } from "./knobs.js";

const CHECK_EVERY_MS = 1000;

/** A `ReminderScheduler` in memory. What has rung goes into `shown`, which the overlay draws. */
export function createBrowserScheduler(clock) {
  const pending = createSignal([]);
  const shown = createSignal([]);
  const listeners = new Set();

  function ringWhatIsDue() {
    const due = pending.get().filter(({ at }) => at <= clock.now());
    if (due.length === 0) return;
    pending.set(pending.get().filter((reminder) => !due.includes(reminder)));
    // After a jump of the clock, only what rang last is still on screen.
    if (knobs.get().permission === "granted")
      shown.set(due.filter(({ at }) => at === due[due.length - 1].at));
  }
  setInterval(ringWhatIsDue, CHECK_EVERY_MS);
  clock.subscribe(ringWhatIsDue);

  const dismiss = async (id) =>
    shown.set(shown.get().filter((reminder) => reminder.id !== id));
  const permissionStatus = async () => knobs.get().permission;

  return {
    pending,
    shown,
    dismiss,
    permissionStatus,
    async schedule(reminders) {
      ringWhatIsDue();
      pending.set(reminders);
    },
    async cancelAll() {
      pending.set([]);
      shown.set([]);
    },
    requestPermission() {
      if (knobs.get().permission === "undetermined")
        turnKnobs({ permission: "granted" });
      return permissionStatus();
    },
    onResponse(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    respond({ id, slot }, action) {
      dismiss(id);
      listeners.forEach((listener) => listener({ action, slot }));
    },
  };
}
