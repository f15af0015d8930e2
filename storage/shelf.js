import { Refusal } from "../utils/common/refusal.js";
import { decodeDoc, encodeDoc } from "./documents.js";

const STAGED = "staged/";
const COMMITTED = "committed";
const TOMBSTONE = "deleted";

const refusing = (code) => async (work) => {
  try {
    return await work();
  } catch (cause) {
    throw new Refusal(code, {}, { cause });
  }
};
const reading = refusing("storage_unreadable");
const writing = refusing("storage_unwritable");

/** The documents under one key prefix. Every fault of the disk becomes a `Refusal`. */
export function createShelf(disk, prefix) {
  const getText = (name) => reading(() => disk.getItem(prefix + name));
  const setText = (name, text) =>
    writing(() => disk.setItem(prefix + name, text));
  const remove = (name) => writing(() => disk.removeItem(prefix + name));

  async function names(under = "") {
    const keys = await reading(() => disk.getAllKeys());
    return keys
      .filter((key) => key.startsWith(prefix + under))
      .map((key) => key.slice((prefix + under).length));
  }

  async function removeAll(under = "") {
    for (const name of await names(under)) await remove(under + name);
  }

  async function applyStagedWrites() {
    for (const name of await names(STAGED)) {
      const stagedText = await getText(STAGED + name);
      if (stagedText === TOMBSTONE) await remove(name);
      else await setText(name, stagedText);
      await remove(STAGED + name);
    }
    await remove(COMMITTED);
  }

  return {
    names,
    removeAll,
    read: async (name) => decodeDoc(name, await getText(name)),
    write: (name, doc) =>
      doc === null ? remove(name) : setText(name, encodeDoc(name, doc)),

    /** Stages each [name, doc] of `docs`, then commits them with one write. A null doc is deleted. */
    async writeAtomically(docs, onProgress) {
      for (const [index, [name, doc]] of docs.entries()) {
        await setText(
          STAGED + name,
          doc === null ? TOMBSTONE : encodeDoc(name, doc),
        );
        await onProgress?.((index + 1) / docs.length);
      }
      await setText(COMMITTED, "true");
      await applyStagedWrites();
    },

    /** Rolls an interrupted `writeAtomically` forward if it committed, and back otherwise. */
    async recoverStagedWrites() {
      if (await getText(COMMITTED)) await applyStagedWrites();
      else await removeAll(STAGED);
    },

    /** Keeps a damaged document's text under another name, which frees its own. */
    async setAside(name, label) {
      await setText(`damaged/${name}/${label}`, await getText(name));
      await remove(name);
    },
  };
}
