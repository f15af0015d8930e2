import { enqueue } from "../storage/queue.js";
import { openDay } from "./day.js";

const removeLocalData = ({ store }) =>
  store.updateDevice({
    space: store.spaces.newSpace(),
    discarding: store.get().device.space,
  });

export async function synchronise(app, options) {
  await app.sync.run(options);
  if (options.pull) await openDay(app);
}

/** Also gives refused records another try. */
export async function syncNow(app) {
  await app.store.transact((tx) =>
    enqueue(
      tx,
      tx.docs.sync.refused.map(({ key }) => key),
    ),
  );
  await synchronise(app, { pull: true });
}

export async function signOut(app, { keepData }) {
  // Signing out must work offline, where the token is left to expire.
  app.api.signOut(await app.session.token()).catch(() => {});
  await app.session.end();
  if (!keepData) await removeLocalData(app);
}

export async function deleteAccount(app) {
  await app.api.deleteAccount();
  await app.session.end();
  await removeLocalData(app);
}
