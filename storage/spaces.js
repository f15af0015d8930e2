// A space holds one owner's documents. The device document names the one in use.
import { unique } from "../utils/common/collections.js";
import { createShelf } from "./shelf.js";

const ROOT = "dotwell/";

export function createSpaces(disk, makeId) {
  const root = createShelf(disk, ROOT);
  const shelfOf = (space) => createShelf(disk, `${ROOT}${space}/`);
  const newSpace = () => makeId().slice(0, 8);

  const list = async () =>
    unique(
      (await root.names())
        .filter((name) => /^[^/]+\/(plan|sync)$/.test(name))
        .map((name) => name.split("/")[0]),
    );

  async function saveDevice(device) {
    await root.write("device", device);
    if (!device.discarding) return device;
    await shelfOf(device.discarding).removeAll();
    return saveDevice({ ...device, discarding: null });
  }

  return {
    root,
    shelfOf,
    newSpace,
    /** Naming a space in `discarding` deletes it, and a launch finishes the job after a kill. */
    saveDevice,

    async openDevice() {
      const device = await root.read("device");
      if (device.id) return device.discarding ? saveDevice(device) : device;
      // With several spaces and no word on whose turn it is, each owner signs in to get theirs.
      const spaces = await list();
      return saveDevice({
        ...device,
        id: makeId().slice(-12),
        space: spaces.length === 1 ? spaces[0] : newSpace(),
      });
    },

    async ownedBy(userId) {
      for (const space of await list()) {
        // One owner's damaged document must not keep everyone else from signing in.
        const sync = await shelfOf(space)
          .read("sync")
          .catch((fault) => {
            if (fault.code === "storage_unreadable") throw fault;
          });
        if (sync?.owner?.id === userId) return space;
      }
      return null;
    },
  };
}
