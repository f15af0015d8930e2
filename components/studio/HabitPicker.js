import { COUNTS } from "../../constants/limits.js";
import { useLocale } from "../../context/ThemeContext.js";
import { problemText } from "../../src/i18n/errorText.js";
import { Button, CheckRow, Dialog, FieldError, Group } from "../ui/index.js";

export default function HabitPicker({
  habits,
  itemCount,
  onToggle,
  onConfirm,
  onCancel,
}) {
  const locale = useLocale();
  const { t } = locale;
  const countText = t("studio.itemCount", {
    used: itemCount,
    max: COUNTS.items.max,
  });
  const exceedsLimit = itemCount > COUNTS.items.max;
  return (
    <Dialog
      title={t("studio.fromDay")}
      body={t("studio.pickHabits")}
      onCancel={onCancel}
    >
      <Group title={`${t("studio.items")} · ${countText}`}>
        {habits.map(({ id, name, checked }) => (
          <CheckRow
            key={id}
            title={name}
            checked={checked}
            onChange={() => onToggle(id)}
          />
        ))}
      </Group>
      <FieldError message={exceedsLimit && problemText("item_count", locale)} />
      <Button
        title={t("common.continue")}
        disabled={exceedsLimit}
        onPress={onConfirm}
      />
    </Dialog>
  );
}
