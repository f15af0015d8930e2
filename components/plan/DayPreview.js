import { memo, useState } from "react";
import { useLocale } from "../../context/ThemeContext.js";
import { slotTitle } from "../../src/i18n/slotText.js";
import { unique } from "../../utils/common/collections.js";
import { layOutWeek } from "../../utils/schedule/layout.js";
import { Card, Notice, Segmented, Text } from "../ui/index.js";
import Timeline from "./Timeline.js";

/** The day that a plan gives, for one habit or for all, with a warning of what does not fit. */
export default memo(function DayPreview({ plan, habitId }) {
  const locale = useLocale();
  const { t, format } = locale;
  const [chosenPart, setChosenPart] = useState(null);

  const own = (slots) =>
    slots.filter((slot) => !habitId || slot.habitId === habitId);
  const partOf = ({ weekday }) =>
    plan.profile.weekendDays.includes(weekday) ? "weekend" : "weekday";
  const fullestFirst = layOutWeek(plan)
    .map((day) => ({ ...day, part: partOf(day), slots: own(day.slots) }))
    .sort(
      (first, second) =>
        second.slots.length - first.slots.length ||
        (first.part === "weekend") - (second.part === "weekend"),
    );
  const day =
    fullestFirst.find(({ part }) => part === chosenPart) ?? fullestFirst[0];
  const parts = unique(fullestFirst.map(({ part }) => part)).sort();
  const dropped = unique(
    fullestFirst
      .flatMap((each) => own(each.dropped))
      .map(
        (slot) =>
          `${locale.embed(slotTitle(slot, locale))} (${format.time(slot.minute)})`,
      ),
  );

  return (
    <>
      {dropped.length > 0 && (
        <Notice
          role="status"
          icon="warning"
          color="warning"
          title={t("preview.dropped")}
          body={format.list(dropped)}
        />
      )}
      <Card testID="day-preview">
        <Text variant="overline" color="muted">
          {t("preview.yourDay")}
        </Text>
        <Timeline frame={day.frame} slots={day.slots} />
        <Text color="secondary">
          {habitId && day.slots.length > 0
            ? day.slots.map(({ minute }) => format.time(minute)).join(" · ")
            : t("preview.count", { count: day.slots.length })}
        </Text>
        {parts.length > 1 && (
          <Segmented
            unlabelled
            label={t("preview.yourDay")}
            options={parts}
            nameOf={(part) => t(`preview.${part}`)}
            value={day.part}
            onChange={setChosenPart}
          />
        )}
      </Card>
    </>
  );
});
