import { useState } from "react";
import { useLocale } from "../../context/ThemeContext.js";
import { slotTitle } from "../../src/i18n/slotText.js";
import { layOutDay } from "../../utils/schedule/layout.js";
import { weekdaysFrom } from "../../utils/time/dates.js";
import { slotTile } from "../reminder/index.js";
import { Group, IconTile, Row, Segmented } from "../ui/index.js";

/** The whole day that an adoption would give, with what is new, moved or dropped. */
export default function AdoptionPreview({
  plan,
  lifestyleId,
  startingWeekday,
}) {
  const locale = useLocale();
  const { t, format } = locale;
  const [weekday, setWeekday] = useState(startingWeekday);
  const { slots, dropped } = layOutDay(plan, weekday);
  const isNew = (slot) => slot.lifestyleId === lifestyleId;

  const marksOf = (slot) =>
    [
      isNew(slot) && t("adopt.new"),
      slot.movedMin > 0 &&
        t("adopt.moved", { time: format.time(slot.minute - slot.movedMin) }),
    ]
      .filter(Boolean)
      .join(" · ");
  const rowOf = (slot, subtitle, color) => (
    <Row
      key={slot.id}
      testID="preview-row"
      byUser
      strong={isNew(slot)}
      color={color}
      leading={<IconTile {...slotTile(slot)} />}
      title={slotTitle(slot, locale)}
      subtitle={subtitle}
      value={format.time(slot.minute)}
    />
  );

  return (
    <>
      <Segmented
        label={`${t("preview.yourDay")} · ${t("preview.count", { count: slots.length })}`}
        options={weekdaysFrom(locale.firstWeekday)}
        nameOf={(day) => format.weekday(day, "shortWeekday")}
        value={weekday}
        onChange={setWeekday}
      />
      <Group>
        {dropped
          .filter(isNew)
          .map((slot) => rowOf(slot, t("adopt.dropped"), "warning"))}
        {slots.map((slot) => rowOf(slot, marksOf(slot)))}
      </Group>
    </>
  );
}
