import { memo } from "react";
import { useLocale } from "../../context/ThemeContext.js";
import { Chip, Column, Line, Text } from "../ui/index.js";

export default memo(function ReminderListHeading({
  dueCount,
  doneCount,
  onOpenPause,
}) {
  const { t } = useLocale();

  return (
    <Line spread wrap>
      <Column>
        <Text heading={2} variant="section">
          {t("home.reminders")}
        </Text>
        <Text variant="label" color="muted">
          {dueCount > 0
            ? t("home.doneCount", { done: doneCount, due: dueCount })
            : t("home.nothingDue")}
        </Text>
      </Column>
      <Chip icon="quiet" title={t("pause.title")} onPress={onOpenPause} />
    </Line>
  );
});
