import { enqueueEverything } from "../../storage/queue.js";
import { mergeRecords } from "../../storage/records.js";

async function nextPage({ api, token, transact }) {
  const { cursor } = await transact((tx) => tx.read("sync"));
  try {
    return await api.pull(token, cursor);
  } catch (refusal) {
    if (refusal.code !== "cursor_ahead") throw refusal;
    // The server went back to a backup, and this phone holds what it lost.
    await transact(enqueueEverything);
    return api.pull(token, 0);
  }
}

export async function pullAll(run) {
  for (let more = true; more;) {
    const page = await nextPage(run);
    more = page.more;
    await run.transact(async (tx) => {
      await mergeRecords(tx, page.records);
      const { download } = await tx.read("sync");
      await tx.assign("sync", {
        cursor: page.cursor,
        download:
          download && page.more
            ? { ...download, received: download.received + page.records.length }
            : null,
      });
    });
  }
}
