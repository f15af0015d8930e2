import { holdsRecords, isDraftDoc } from "../storage/names.js";
import { enqueueEverything } from "../storage/queue.js";
import { mergeRecords, recordsIn, saveChanges } from "../storage/records.js";
import { planRecordsIn } from "../storage/state.js";
import { borrowTotals } from "../storage/totals.js";
import { joinPlans, obviousChoice } from "../utils/plan/joining.js";
import { changesBetween, planFromRecords } from "../utils/plan/planRecords.js";

/** Takes in what this person left on the phone before someone else used it. */
async function absorb(tx, shelf) {
  for (const name of await shelf.names()) {
    if (holdsRecords(name))
      await mergeRecords(tx, recordsIn(name, await shelf.read(name)));
    else if (isDraftDoc(name)) await tx.assign(name, await shelf.read(name));
  }
}

/** Gives data that never had an owner to the account, all or none. False if the user backs out. */
async function joinAccount(
  { store, api, clock },
  { token, user },
  setAside,
  chooseSchedule,
) {
  const start = await api.syncStart(token);
  const plans = {
    phone: store.get().plan,
    account: planFromRecords(start.records),
  };
  const hasTwoPlans = plans.phone && plans.account;
  const choice =
    hasTwoPlans &&
    (obviousChoice(plans.phone, plans.account) ??
      (await chooseSchedule(plans)));
  if (hasTwoPlans && !choice) return false;

  async function join(tx) {
    await tx.assign("sync", {
      owner: user,
      download:
        start.recordCount > 0
          ? { received: 0, total: start.recordCount }
          : null,
    });
    if (setAside) await absorb(tx, store.spaces.shelfOf(setAside));
    await enqueueEverything(tx);
    await borrowTotals(tx, start.totals);
    await mergeRecords(tx, start.records);
    if (!hasTwoPlans) return;
    const joined =
      choice === "phone"
        ? joinPlans(plans.phone, plans.account)
        : joinPlans(plans.account, plans.phone);
    await saveChanges(
      tx,
      changesBetween(planFromRecords(planRecordsIn(tx.docs)), joined),
      clock.now(),
    );
  }

  await store.transact(join, { isAtomic: true });
  if (setAside) await store.updateDevice({ discarding: setAside });
  return true;
}

/**
 * Puts a new session to work. Another owner's data is set aside, unseen, until they return.
 * `chooseSchedule({ phone, account })` answers "phone" or "account" when both were customised.
 */
export async function enterAccount(app, session, chooseSchedule) {
  const { store, tokenStore } = app;
  const { plan, docs } = store.get();
  const { owner } = docs.sync;

  if (owner?.id !== session.user.id) {
    const setAside = await store.spaces.ownedBy(session.user.id);
    if (owner || (setAside && !plan))
      await store.updateDevice({ space: setAside ?? store.spaces.newSpace() });
    const isOwnerless = !store.get().docs.sync.owner;
    if (
      isOwnerless &&
      !(await joinAccount(app, session, setAside, chooseSchedule))
    )
      return false;
  }

  await tokenStore.set(session.token);
  await store.transact((tx) =>
    tx.assign("sync", { owner: session.user, session: "active" }),
  );
  return true;
}
