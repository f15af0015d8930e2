import { unique } from "../utils/common/collections.js";

/** Reads through to the disk and collects writes, which the store then saves in a safe order. */
export function createTransaction(shelf, state, stamps) {
  const docs = { ...state.docs };
  const changed = new Map();

  async function read(name) {
    if (!(name in docs)) docs[name] = await shelf.read(name);
    return docs[name];
  }

  function write(name, doc) {
    if (doc === docs[name]) return;
    docs[name] = doc;
    changed.set(name, doc);
  }

  return {
    /** The state as it was when the transaction began. */
    state,
    stamps,
    docs,
    changed,
    read,
    /** Reading first means that a document which cannot be read is never overwritten. */
    update: async (name, change) => write(name, change(await read(name))),
    assign: async (name, fields) =>
      write(name, { ...(await read(name)), ...fields }),
    names: async () =>
      unique([...(await shelf.names()), ...changed.keys()]).sort(),
  };
}
