import { watch } from "../../utils/common/signal.js";
import { knobs } from "./knobs.js";

export const clock = {
  now: () => Date.now() + knobs.get().clockOffsetMs,

  region() {
    const { timeZone, hour12, locale } = new Intl.DateTimeFormat(undefined, {
      hour: "numeric",
    }).resolvedOptions();
    return {
      timeZone,
      uses24Hour: !hour12,
      firstWeekday: (new Intl.Locale(locale).getWeekInfo?.().firstDay ?? 1) % 7,
      languageTags: [locale],
    };
  },

  subscribe: (listener) =>
    watch(knobs, ({ clockOffsetMs }) => [clockOffsetMs], listener),
};
