/** A `ReminderScheduler` that records its calls. */
export function createRecordingScheduler(permission = "granted") {
  const listeners = new Set();
  const scheduler = {
    pendingReminders: [],
    dismissedIds: [],
    async schedule(reminders) {
      scheduler.pendingReminders = reminders;
    },
    async cancelAll() {
      scheduler.pendingReminders = [];
    },
    async dismiss(id) {
      scheduler.dismissedIds.push(id);
    },
    permissionStatus: async () => permission,
    requestPermission: async () => permission,
    onResponse(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitResponse: (response) =>
      Promise.all([...listeners].map((listener) => listener(response))),
  };
  return scheduler;
}
