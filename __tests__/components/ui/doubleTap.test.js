import { isTapThrough } from "../../../components/ui/doubleTap.js";

const buildTap = (timestamp, pageY = 800) => ({
  nativeEvent: { pageX: 200, pageY, timestamp },
});

test.each([
  [
    "the same point on another control after 180 ms",
    buildTap(180),
    "other",
    true,
  ],
  ["the same control after 180 ms", buildTap(180), "first", false],
  ["another control after 400 ms", buildTap(400), "other", false],
  ["the next row after 180 ms", buildTap(180, 858), "other", false],
])("a second tap on %s", (_description, secondTap, controlId, expected) => {
  isTapThrough(buildTap(0), "first");
  expect(isTapThrough(secondTap, controlId)).toBe(expected);
});
