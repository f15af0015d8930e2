import { useDeferredValue, useMemo, useState } from "react";
import { Refusal } from "../../utils/common/refusal.js";
import { problemsIn } from "../../utils/schemas/basics.js";

const NONE = {};

/** A form's faults by field. They show from the first failed `check`, and clear as they are mended. */
export function useProblems(schema, value) {
  const [isShowing, setIsShowing] = useState(false);
  // Checking a long form can wait until the keystroke has been drawn.
  const settled = useDeferredValue(isShowing ? value : null);
  return {
    problems: useMemo(
      () => (settled ? problemsIn(schema, settled) : NONE),
      [schema, settled],
    ),
    check() {
      const paths = Object.keys(problemsIn(schema, value));
      setIsShowing(paths.length > 0);
      if (paths.length > 0) throw new Refusal("check_fields", { paths });
    },
  };
}
