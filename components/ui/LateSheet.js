import { Suspense, lazy } from "react";
import { loadSheet } from "./loadSheet.js";

const Sheet = lazy(loadSheet);

export default function LateSheet(props) {
  return (
    <Suspense>
      <Sheet {...props} />
    </Suspense>
  );
}
