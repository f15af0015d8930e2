import { enqueueEverything } from "../storage/queue.js";

/** Carries on without a damaged document, whose text is kept. An account's copy comes back with the next sync. */
export async function setDamagedAside({ store }, name) {
  await store.setAside(name);
  await store.open();
  await store.transact(async (tx) => {
    await tx.assign("sync", { cursor: 0 });
    if (name === "queue") await enqueueEverything(tx);
  });
}
