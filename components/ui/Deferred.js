import { useDeferredValue } from "react";

/** Renders `children` at low priority after the screen's first frame. For content below the fold. */
export default function Deferred({ children }) {
  const isFirstFrameDone = useDeferredValue(true, false);
  return isFirstFrameDone ? children : null;
}
