import { dequal } from "dequal/lite";
import { createSignal } from "../utils/common/signal.js";
import { createTurns } from "../utils/common/turns.js";
import { highestStamp } from "../utils/records/stamps.js";
import { blankDoc, inWriteOrder } from "./documents.js";
import { monthsAround, readForLaunch } from "./launch.js";
import { holdsRecords, isMonthDoc, isPlanDoc } from "./names.js";
import { recordsIn } from "./records.js";
import { createSpaces } from "./spaces.js";
import { emptyState, withDocs } from "./state.js";
import { createTransaction } from "./transaction.js";

/** The one write path. Transactions run in turn, and subscribers see only what reached the disk. */
export function createStore({ disk, makeId, now }) {
  const spaces = createSpaces(disk, makeId);
  const state = createSignal(emptyState(blankDoc("device")));
  const inTurn = createTurns();
  const stamps = { highest: 0 };
  const holds = new Set();
  let shelf = null;
  let mendedTotals = new Map();

  const wantedMonths = () => [...monthsAround(now()), ...[...holds].flat()];

  function publish(base, docs) {
    const wanted = wantedMonths();
    const kept = Object.entries(docs).filter(
      ([name, doc]) => doc && (!isMonthDoc(name) || wanted.includes(name)),
    );
    state.set(withDocs(base, Object.fromEntries(kept)));
  }

  async function load() {
    shelf = null;
    const base = emptyState(await spaces.openDevice());
    // The fault screen needs the language and theme, should the rest prove unreadable.
    if (!state.get().device.id) state.set(base);
    const opening = spaces.shelfOf(base.device.space);
    await opening.recoverStagedWrites();
    const tx = createTransaction(opening, base, stamps);
    const before =
      base.device.space === state.get().device.space ? state.get() : base;
    await readForLaunch(tx, [
      ...monthsAround(now()),
      ...Object.keys(before.docs),
    ]);
    stamps.highest = highestStamp(
      Object.keys(tx.docs)
        .filter(holdsRecords)
        .flatMap((name) => recordsIn(name, tx.docs[name])),
    );
    // They wait for the next write, so that a full disk cannot keep the app from opening.
    mendedTotals = tx.changed;
    shelf = opening;
    // What has not changed keeps its identity, or each failed write would set every listener off again.
    const docs = Object.entries(tx.docs).map(([name, doc]) => [
      name,
      dequal(doc, before.docs[name]) ? before.docs[name] : doc,
    ]);
    publish({ ...before, device: base.device }, Object.fromEntries(docs));
  }

  async function commitTransaction(tx, { isAtomic, onProgress }) {
    for (const [name, doc] of mendedTotals) await shelf.write(name, doc);
    mendedTotals = new Map();
    // No write order is safe for both adding and removing a lifestyle.
    const spansPlanDocs = [...tx.changed.keys()].filter(isPlanDoc).length > 1;
    if (isAtomic || spansPlanDocs)
      return shelf.writeAtomically([...tx.changed], onProgress);
    const months = [...tx.changed.keys()].filter(isMonthDoc);
    if (months.length > 0)
      await tx.update("touched", (stored) =>
        dequal(stored, months) ? stored : months,
      );
    for (const [name, doc] of inWriteOrder(tx.changed))
      await shelf.write(name, doc);
  }

  /** Runs `work(tx)` and commits its writes in a crash-safe order, or all at once with `options.isAtomic`. */
  const transact = (work, options = {}) =>
    inTurn(async () => {
      if (!shelf) await load();
      const tx = createTransaction(shelf, state.get(), stamps);
      const result = await work(tx);
      try {
        if (tx.changed.size > 0) await commitTransaction(tx, options);
      } catch (fault) {
        // Some writes may have landed. If they cannot be read now, the next transaction tries again.
        await load().catch(() => {});
        throw fault;
      }
      const isNews = (name) =>
        tx.docs[name] !== (state.get().docs[name] ?? null) &&
        (!isMonthDoc(name) || wantedMonths().includes(name));
      if (Object.keys(tx.docs).some(isNews)) publish(state.get(), tx.docs);
      return result;
    });

  return {
    get: state.get,
    subscribe: state.subscribe,
    spaces,
    open: () => inTurn(load),
    transact,
    read: (names) => transact((tx) => Promise.all(names.map(tx.read))),

    /** Only the months around today stay in memory, unless a screen holds others. */
    hold(names) {
      const hold = [...names];
      holds.add(hold);
      return () => holds.delete(hold);
    },

    updateDevice: (fields) =>
      inTurn(async () => {
        const isMove = "space" in fields;
        try {
          const device = await spaces.saveDevice({
            ...state.get().device,
            ...fields,
          });
          if (!isMove) state.set({ ...state.get(), device });
        } finally {
          if (isMove) await load();
        }
      }),

    setAside: (name) =>
      inTurn(async () => {
        const home =
          name === "device"
            ? spaces.root
            : spaces.shelfOf((await spaces.openDevice()).space);
        await home.setAside(name, now());
      }),
  };
}
