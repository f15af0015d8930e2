import { Refusal } from "../../utils/common/refusal.js";
import { createSignal } from "../../utils/common/signal.js";
import { createTurns } from "../../utils/common/turns.js";
import { pullAll } from "./pull.js";
import { pushAll } from "./push.js";

/** `run` never rejects: `status` tells of a failure. */
export function createSync({ store, api, session, clock }) {
  const status = createSignal({ isRunning: false, problem: null });
  const inTurn = createTurns();

  async function exchange({ pull }) {
    const ownerId = store.get().docs.sync.owner.id;
    const token = await session.token();
    // A sign-out in mid-run must not let one person's records reach another's data or account.
    const transact = (work) =>
      store.transact((tx) => {
        if (!session.isActive() || tx.state.docs.sync.owner.id !== ownerId)
          throw new Refusal("unauthorized");
        return work(tx);
      });
    const run = { api, token, transact };
    if (pull) {
      const owner = await api.account(token);
      await transact((tx) => tx.assign("sync", { owner }));
      await pullAll(run);
    }
    await pushAll(run);
    await transact((tx) => tx.assign("sync", { syncedAt: clock.now() }));
  }

  const run = (options = { pull: true }) =>
    inTurn(async () => {
      if (!session.isActive()) return;
      status.set({ ...status.get(), isRunning: true });
      const problem = await exchange(options).then(
        () => null,
        (error) => error,
      );
      status.set({ isRunning: false, problem });
    });

  return { status, run };
}
