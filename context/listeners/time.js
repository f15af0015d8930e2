import { dequal } from "dequal/lite";
import { openDay } from "../../actions/day.js";
import { lookForTuneUp } from "../../actions/tuneUps.js";
import { todayIn } from "../../storage/state.js";
import { watch } from "../../utils/common/signal.js";
import { MINUTE_MS } from "../../utils/time/minutes.js";
import { onForeground } from "./appState.js";
import { createDebouncedJob } from "./debouncedJob.js";

const TUNE_UP_DELAY_MS = 600;

export function followClock({ clock, region, minute, present }) {
  let timer;
  const waitForMinute = () => {
    timer = setTimeout(tick, MINUTE_MS - (clock.now() % MINUTE_MS));
  };
  function tick() {
    clearTimeout(timer);
    const current = clock.region();
    if (!dequal(current, region.get())) region.set(current);
    minute.set(present());
    waitForMinute();
  }
  waitForMinute();
  return [() => clearTimeout(timer), onForeground(tick), clock.subscribe(tick)];
}

export function followDays(app) {
  const { store, minute } = app;
  const tuneUp = createDebouncedJob(app, () => lookForTuneUp(app));
  const requestTuneUp = () => tuneUp.requestIn(TUNE_UP_DELAY_MS);
  const opening = createDebouncedJob(app, () =>
    openDay(app).then(requestTuneUp),
  );
  const day = () => [
    store.get().device.space,
    store.get().plan && todayIn(store.get(), minute.get()),
    minute.get().timeZone,
  ];
  opening.request();
  return [
    opening.cancel,
    tuneUp.cancel,
    watch(minute, day, opening.run),
    watch(store, day, opening.run),
    watch(store, ({ plan }) => [plan], requestTuneUp),
  ];
}
