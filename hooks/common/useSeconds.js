import { useEffect, useEffectEvent, useState } from "react";
import { useApp } from "../../context/AppContext.js";

const TICK_MS = 250;

/** The time, kept fresh for a display of seconds while `isActive`. */
export function useSeconds(isActive, onTick) {
  const { clock } = useApp();
  const [now, setNow] = useState(clock.now);
  const tick = useEffectEvent(() => {
    setNow(clock.now());
    onTick?.(clock.now());
  });

  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setInterval(tick, TICK_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  return Math.max(now, clock.now());
}
