import {
  buildAnswerRecord,
  buildPlan,
} from "../../../test/helpers/builders.js";
import { mergeRecord } from "../../../utils/records/merge.js";
import { nextStamp } from "../../../utils/records/stamps.js";

const mergeBothWays = (first, second) => [
  mergeRecord(first, second),
  mergeRecord(second, first),
];

test("the later updatedAt wins in either order", () => {
  const newer = buildAnswerRecord({ updatedAt: 2, status: "skipped" });
  expect(mergeBothWays(buildAnswerRecord({ updatedAt: 1 }), newer)).toEqual([
    newer,
    newer,
  ]);
});

test("the higher device id wins a tie in either order", () => {
  const fromDeviceB = buildAnswerRecord({ device: "device-b" });
  expect(mergeBothWays(buildAnswerRecord(), fromDeviceB)).toEqual([
    fromDeviceB,
    fromDeviceB,
  ]);
});

test("a merged profile keeps the earliest firstDay and trialStart", () => {
  const buildProfileRecord = (updatedAt, profile) => ({
    key: "profile",
    value: buildPlan({ profile }).profile,
    updatedAt,
    device: "device-a",
  });
  const earliestDates = { firstDay: "2026-01-01", trialStart: "2026-02-01" };
  const merged = mergeRecord(
    buildProfileRecord(1, earliestDates),
    buildProfileRecord(2, { tone: "firm" }),
  );
  expect(merged.value).toMatchObject({ ...earliestDates, tone: "firm" });
});

test("a timestamp exceeds the highest one seen when the clock is behind", () => {
  expect(nextStamp(100, 500)).toBe(501);
});
