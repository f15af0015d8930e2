import { useEffect, useState, useTransition } from "react";
import { loadSheet } from "./loadSheet.js";

/** Loads `Sheet` on mount. With `lazy`, React would hold the Suspense fallback for 300 ms. */
export default function LateSheet(props) {
  const [sheetModule, setSheetModule] = useState(null);
  const [, startTransition] = useTransition();

  useEffect(() => {
    // The transition passes a failed import to the error boundary.
    startTransition(async () => setSheetModule(await loadSheet()));
  }, []);

  if (!sheetModule) return null;
  const Sheet = sheetModule.default;
  return <Sheet {...props} />;
}
