import { dayStateOf } from "../../../utils/progress/tally.js";

test.each([
  [19, 23, "complete"],
  [4, 5, "complete"],
  [19, 24, "partial"],
  [1, 100, "partial"],
  [0, 23, "empty"],
  [0, 0, "empty"],
])("%d of %d is %s", (doneCount, dueCount, expectedState) => {
  expect(dayStateOf([dueCount, doneCount, 0])).toBe(expectedState);
});
