import { Refusal } from "../utils/common/refusal.js";
import { decodeDoc, encodeDoc } from "./documents.js";

const STAGED = "staged/";
const COMMITTED = "committed";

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

  async function unstage() {
    for (const name of await names(STAGED)) {
      await setText(name, await getText(STAGED + name));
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

    /** All or none: the documents wait under other names until one write commits them. */
    async writeTogether(docs, onProgress) {
      for (const [index, [name, doc]] of docs.entries()) {
        await setText(STAGED + name, encodeDoc(name, doc));
        await onProgress?.((index + 1) / docs.length);
      }
      await setText(COMMITTED, "true");
      await unstage();
    },

    /** Finishes or drops a `writeTogether` that was cut short. */
    async recover() {
      if (await getText(COMMITTED)) await unstage();
      else await removeAll(STAGED);
    },

    /** Keeps a damaged document's text under another name, which frees its own. */
    async setAside(name, label) {
      await setText(`damaged/${name}/${label}`, await getText(name));
      await remove(name);
    },
  };
}
