/** The token and what the phone believes about it. It is read when needed, since a locked phone cannot give it. */
export function createSession({ store, tokenStore }) {
  const isActive = () => store.get().docs.sync?.session === "active";
  const token = async () => (isActive() ? tokenStore.get() : null);

  async function end(session) {
    await store.transact((tx) => tx.assign("sync", { session }));
    await tokenStore.clear();
  }

  return {
    isActive,
    token,
    end: () => end("none"),
    /** A late 401 for an earlier token says nothing about the present one. */
    async expire(refusedToken) {
      if (isActive() && refusedToken === (await token())) await end("expired");
    },
  };
}
