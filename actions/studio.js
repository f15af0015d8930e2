import { draftDoc, isDraftDoc } from "../storage/names.js";
import { nextStamp } from "../utils/records/stamps.js";

export const readDrafts = ({ store }) =>
  store.transact(async (tx) =>
    Promise.all((await tx.names()).filter(isDraftDoc).map(tx.read)),
  );

export const readDraft = async ({ store }, id) =>
  (await store.read([draftDoc(id)]))[0];

export const saveDraft = ({ store, clock }, id, content) =>
  store.transact((tx) =>
    tx.update(draftDoc(id), (draft) => ({
      id,
      content,
      editedAt: nextStamp(clock.now(), draft?.editedAt ?? 0),
    })),
  );

export async function createDraft(app, content) {
  const id = app.makeId();
  await saveDraft(app, id, content);
  return id;
}

export const keepNewerDraft = (tx, draft) =>
  tx.update(draftDoc(draft.id), (own) =>
    own?.editedAt >= draft.editedAt ? own : draft,
  );

export async function discardDraft({ store, api }, id, { isOnServer }) {
  if (isOnServer) await api.discardDraft(id);
  await store.transact((tx) => tx.update(draftDoc(id), () => null));
}

/** Lists the account's lifestyles, and fetches drafts that another phone edited more recently. */
export async function refreshStudio(app) {
  const { lifestyles } = await app.api.ownLifestyles();
  for (const { id, editedAt } of lifestyles) {
    if ((await readDraft(app, id))?.editedAt >= editedAt) continue;
    const draft = await app.api.ownDraft(id);
    await app.store.transact((tx) => keepNewerDraft(tx, draft));
  }
  return lifestyles;
}

/** Sends a Draft, Publish or Withdraw, and gives the lifestyle's standing afterwards. */
export async function submitLifestyle({ store, api }, request) {
  const entry = await api.submit(request);
  await store.transact(async (tx) => {
    // Taking the server's stamp is how the phone knows that its draft holds nothing unsent.
    await tx.update(draftDoc(request.id), (draft) =>
      draft?.content === request.content
        ? { ...draft, editedAt: entry.editedAt }
        : draft,
    );
    if (request.creatorName)
      await tx.assign("sync", {
        owner: { ...tx.docs.sync.owner, creatorName: request.creatorName },
      });
  });
  return entry;
}
