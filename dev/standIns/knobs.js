import { createSignal } from "../../utils/common/signal.js";

const KEY = "dotwell-dev/knobs";
const DEFAULTS = {
  showsTools: false,
  clockOffsetMs: 0,
  permission: "undetermined",
  purchaseOutcome: "succeed",
};

/** What the dev tools set and the stand-ins obey. It outlives a reload. */
export const knobs = createSignal({
  ...DEFAULTS,
  ...JSON.parse(localStorage.getItem(KEY)),
});

export function turnKnobs(fields) {
  knobs.set({ ...knobs.get(), ...fields });
  localStorage.setItem(KEY, JSON.stringify(knobs.get()));
}

if (new URLSearchParams(location.search).has("devtools"))
  turnKnobs({ showsTools: true });
