import { frameProblem } from "../schedule/frame.js";

/** A form holds NaN for a number field whose text is invalid. */
const containsNaN = (value) =>
  Number.isNaN(value) ||
  (typeof value === "object" &&
    value !== null &&
    Object.values(value).some(containsNaN));

/** Whether a plan that is being edited can be laid out as a day. */
export const canPreview = ({ profile, habits }) =>
  !containsNaN([
    profile,
    habits.map(({ params: { checklist, ...timing } }) => timing),
  ]) && !frameProblem(profile);
