import { BLANK_ITEM, DEFAULT_PLAN } from "../../constants/defaults.js";
import { times } from "../../utils/common/collections.js";
import { withHabit, withParams, withProfile } from "../../utils/plan/edits.js";
import { habitFromItem } from "../../utils/plan/habits.js";
import { answerKey } from "../../utils/records/keys.js";
import { BEFORE_WAKE, TODAY, parseLocalTime } from "./time.js";

/** The Quick Start plan with overrides. `params` is keyed by base habit id; `items` become custom habits. */
export function buildPlan({ profile = {}, params = {}, items = [] } = {}) {
  let plan = withProfile(DEFAULT_PLAN, {
    language: "en",
    firstDay: TODAY,
    trialStart: TODAY,
    ...profile,
  });
  for (const [habitId, habitParams] of Object.entries(params)) {
    plan = withParams(plan, habitId, habitParams);
  }
  for (const item of items) {
    plan = withHabit(plan, habitFromItem(item));
  }
  return plan;
}

export const buildChecklist = (stepCount) => ({
  kind: "todo",
  steps: times(stepCount, (index) => ({
    id: index + 1,
    text: `Do part ${index + 1}`,
    durationSec: null,
  })),
});

export const buildItem = (overrides = {}) => ({
  ...BLANK_ITEM,
  id: "stretch",
  title: "Stretch",
  ...overrides,
});

export const buildItems = (itemCount, overrides = {}) =>
  times(itemCount, (index) =>
    buildItem({
      id: `item-${index + 1}`,
      title: `Item ${index + 1}`,
      rule: { kind: "afterWake", minutes: 15 + index * 10 },
      ...overrides,
    }),
  );

export const buildLifestyleContent = (overrides = {}) => ({
  title: "Slow Sundays",
  description: "A calm start.",
  tags: ["calm"],
  priceTier: null,
  items: [buildItem({ checklist: buildChecklist(2) })],
  ...overrides,
});

export const buildLifestyle = (overrides = {}) => ({
  ...buildLifestyleContent(),
  id: "slow-sundays",
  creator: { id: "creator", name: "Test Studio" },
  version: 1,
  adoptCount: 0,
  status: "published",
  locked: false,
  ...overrides,
});

export function buildAnswerRecord({
  date = TODAY,
  slotId = "sleep.wake.1",
  status = "done",
  updatedAt = parseLocalTime(BEFORE_WAKE),
  device = "device-a",
} = {}) {
  return {
    key: answerKey(date, slotId),
    value: { status, at: updatedAt, stepsDone: [] },
    updatedAt,
    device,
  };
}
