import { useState } from "react";
import { useLocale } from "../../context/ThemeContext.js";
import { slotTitle } from "../../src/i18n/slotText.js";
import { layOutDay } from "../../utils/schedule/layout.js";
import { slotTile } from "../reminder/index.js";
import { Group, IconTile, Row, Stepper } from "../ui/index.js";

function PreviewRow({ slot, isNew, isDropped }) {
  const locale = useLocale();
  const { t, format } = locale;
  const labels = [];
  if (isNew) labels.push(t("adopt.new"));
  if (isDropped) labels.push(t("adopt.dropped"));
  if (slot.movedMin > 0)
    labels.push(
      t("adopt.moved", { time: format.time(slot.minute - slot.movedMin) }),
    );

  return (
    <Row
      byUser
      strong={isNew}
      color={isDropped ? "warning" : "text"}
      leading={<IconTile {...slotTile(slot)} />}
      title={slotTitle(slot, locale)}
      subtitle={labels.join(" · ")}
      value={format.time(slot.minute)}
    />
  );
}

/** One weekday of `plan`, with the slots that adopting `lifestyleId` adds, moves or drops marked. */
export default function AdoptionPreview({ plan, lifestyleId, initialWeekday }) {
  const { t, format } = useLocale();
  const [weekday, setWeekday] = useState(initialWeekday);
  const { slots, dropped } = layOutDay(plan, weekday);
  const isNewSlot = (slot) => slot.lifestyleId === lifestyleId;

  return (
    <>
      <Stepper
        title={format.weekday(weekday)}
        subtitle={t("preview.count", { count: slots.length })}
        backLabel={t("adopt.previousDay")}
        forwardLabel={t("adopt.nextDay")}
        canGoBack
        canGoForward
        onStep={(step) => setWeekday((weekday + step + 7) % 7)}
      />
      <Group>
        {dropped.filter(isNewSlot).map((slot) => (
          <PreviewRow key={slot.id} slot={slot} isDropped />
        ))}
        {slots.map((slot) => (
          <PreviewRow key={slot.id} slot={slot} isNew={isNewSlot(slot)} />
        ))}
      </Group>
    </>
  );
}
