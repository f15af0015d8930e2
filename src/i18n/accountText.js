import { findAdoption, findHabit } from "../../utils/plan/habits.js";
import {
  dateOfKey,
  idOfKey,
  isHistoryKey,
  kindOf,
} from "../../utils/records/keys.js";
import { localDate, minuteOn } from "../../utils/time/zones.js";
import { problemText } from "./errorText.js";
import { habitName } from "./habitText.js";

/** The time alone for today, and the date with it otherwise. */
export function momentText(instant, present, { format }) {
  const moment = { ...present, now: instant };
  const date = localDate(moment);
  const time = format.time(minuteOn(date, moment));
  return date === localDate(present)
    ? time
    : `${format.date(date, "shortDay")} · ${time}`;
}

export function accessText(
  { subscription, trialDaysLeft },
  { timeZone },
  { t, format },
) {
  if (!subscription)
    return trialDaysLeft > 0
      ? t("paywall.daysLeft", { count: trialDaysLeft })
      : t("paywall.trialOver");
  const date = format.date(
    localDate({ now: subscription.expiresAt, timeZone }),
    "full",
  );
  return t("paywall.activeUntil", {
    plan: t(`paywall.plans.${subscription.kind}`),
    date,
  });
}

/** A due list travels with the edit that changed it, so it is not counted as one more. */
export function waitingText({ keys, docs }, { t, format }) {
  if (docs.length > 0) return t("account.historyWaiting");
  return keys.length > 0
    ? format.number(keys.filter((key) => kindOf(key) !== "due").length || 1)
    : t("account.noneWaiting");
}

function recordName(key, plan, locale) {
  if (isHistoryKey(key)) return locale.format.date(dateOfKey(key), "full");
  const habit = findHabit(plan, idOfKey(key));
  if (habit) return habitName(habit, locale);
  return locale.embed(
    findAdoption(plan, idOfKey(key))?.title ?? locale.t("tabs.settings"),
  );
}

export const refusalText = ({ key, code }, plan, locale) =>
  `${recordName(key, plan, locale)} · ${problemText(code, locale)}`;
