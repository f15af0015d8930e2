import { createSignal } from "../../utils/common/signal.js";
import { turnKnobs } from "./knobs.js";

/** Says what a phone would have done. */
export const hint = createSignal(null);

export const system = {
  buzz() {},
  async setKeepAwake() {},
  setNativeTheme() {},
  hasExactAlarmSetting: false,

  async openSettings() {
    turnKnobs({ showsTools: true });
    hint.set(
      "A phone opens its settings here. In the browser, the dev tools set the permission.",
    );
  },

  async shareLink({ url }) {
    const isCopied = await navigator.clipboard.writeText(url).then(
      () => true,
      () => false,
    );
    hint.set(`${isCopied ? "Link copied" : "Link"}: ${url}`);
  },

  setDirection(dir, lang) {
    Object.assign(document.documentElement, { dir, lang });
    return false;
  },
};
