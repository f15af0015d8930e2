import { useLocale } from "../../context/ThemeContext.js";
import { Button, CheckRow, Dialog, Group } from "../ui/index.js";

export default function HabitPicker({ habits, onToggle, onConfirm, onCancel }) {
  const { t } = useLocale();
  return (
    <Dialog
      title={t("studio.fromDay")}
      body={t("studio.pickHabits")}
      onCancel={onCancel}
    >
      <Group>
        {habits.map(({ id, name, checked }) => (
          <CheckRow
            key={id}
            title={name}
            checked={checked}
            onChange={() => onToggle(id)}
          />
        ))}
      </Group>
      <Button title={t("common.continue")} onPress={onConfirm} />
    </Dialog>
  );
}
