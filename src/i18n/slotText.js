// A slot in words. The list, the detail and the notification all come here, so they agree.
import { GUIDES } from "../../constants/guides.js";
import { checklistMinutes } from "../../utils/lifestyles/content.js";
import { isBaseHabit } from "../../utils/plan/habits.js";
import { minuteOfRing } from "../../utils/progress/agenda.js";
import { snoozeEnd } from "../../utils/schedule/snooze.js";

const GUIDE_BY_ROLE = { screensOff: "windDown", cutoff: "eveningTea" };

const guideIdOf = ({ role, messageKey, variant }) =>
  role === "break" && variant !== undefined
    ? `${messageKey}${variant}`
    : GUIDE_BY_ROLE[role];

/** The steps without their words, which a list has no need to look up. */
function outlineOf(slot) {
  const guide = GUIDES[guideIdOf(slot)];
  if (!guide) return slot.checklist ?? null;
  return {
    kind: guide.kind,
    steps: guide.seconds.map((durationSec, index) => ({
      id: index + 1,
      durationSec,
    })),
  };
}

export function slotChecklist(slot, { t, text }) {
  const outline = outlineOf(slot);
  const wordsOf = (step, index) =>
    step.text ? text(step.text) : t(`guides.${guideIdOf(slot)}.steps.${index}`);
  return (
    outline && {
      ...outline,
      steps: outline.steps.map((step, index) => ({
        ...step,
        text: wordsOf(step, index),
      })),
    }
  );
}

/** Also names an entry of a past day, which knows less about itself. */
export function slotTitle(slot, { t, text }) {
  const { role, position, total, title } = slot;
  if (title) return text(title);
  if (role === "break" && guideIdOf(slot))
    return t(`guides.${guideIdOf(slot)}.title`);
  return total
    ? t("slots.refillOf", { position, total })
    : t(`slots.titles.${role}`, { position });
}

export function slotSubtitle(slot, { t, format }) {
  const { role, amountMl, windowMin, checklist, category, messageKey } = slot;
  if (amountMl) return format.volume(amountMl);
  if (windowMin) return format.duration(windowMin);
  if (role !== "break" && role !== "item") return t(`slots.hints.${role}`);
  const outline = outlineOf(slot);
  if (!outline) return t(`categories.${category}`);
  const minutes = checklistMinutes(outline);
  const size = minutes
    ? format.duration(minutes)
    : t("slots.steps", { count: outline.steps.length });
  return `${t(`slots.kinds.${checklist?.kind ?? messageKey}`)} · ${size}`;
}

export const slotMessage = (
  { messageKey, tone, variant, position, total, amountMl, windowMin },
  { t, format },
) =>
  t(`messages.${messageKey}.${tone}.${variant}`, {
    position,
    total,
    amount: amountMl && format.volume(amountMl),
    duration: windowMin && format.duration(windowMin),
  });

const SAMPLE_MESSAGE_KEYS = {
  sleep: "wake",
  hydration: "refill",
  movement: "cardio",
  screen: "checkInEnd",
  nutrition: "cutoff",
};

/** A quoted example of `tone`, from the messages of the habit `habitId`. */
export function formatToneSample(tone, locale, habitId = "hydration") {
  const messageKey = isBaseHabit({ id: habitId })
    ? SAMPLE_MESSAGE_KEYS[habitId]
    : "item";
  const text = slotMessage(
    { messageKey, tone, variant: 0, position: 2, total: 6 },
    locale,
  );
  return locale.t("common.quoted", { text });
}

/** What to say of a skip, or of a snooze that has yet to ring. Null otherwise. */
export function answerNote(slot, answer, { now }, { t, format }) {
  if (answer?.status === "skipped") return t("outcomes.skipped");
  if (answer?.status !== "snoozed" || snoozeEnd(answer.at) <= now) return null;
  return t("reminder.snoozedUntil", {
    time: format.time(minuteOfRing(slot, snoozeEnd(answer.at))),
  });
}
