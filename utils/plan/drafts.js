import { frameProblem } from "../schedule/frame.js";

/** A form holds NaN for a number field whose text is refused. */
export const holdsRefusedNumber = (value) =>
  Number.isNaN(value) ||
  (typeof value === "object" &&
    value !== null &&
    Object.values(value).some(holdsRefusedNumber));

/** Whether a plan that is being edited can be laid out as a day. */
export const canPreview = ({ profile, habits }) =>
  !holdsRefusedNumber([
    profile,
    habits.map(({ params: { checklist, ...timing } }) => timing),
  ]) && !frameProblem(profile);
