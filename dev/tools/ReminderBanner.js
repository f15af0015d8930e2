import {
  Button,
  Card,
  Line,
  RoundButton,
  Text,
  Touchable,
} from "../../components/ui/index.js";
import { useLocale, useTheme } from "../../context/ThemeContext.js";
import { labelsIn } from "../../notifications/reminderScheduler.js";

/** Stands in for the system's notification. */
export default function ReminderBanner({ reminder, scheduler }) {
  const locale = useLocale();
  const { colors } = useTheme();
  return (
    <Card
      testID="reminder-banner"
      role="alert"
      style={{ borderColor: colors.edge, backgroundColor: colors.inset }}
    >
      <Line>
        <Touchable
          onPress={() => scheduler.respond(reminder, "open")}
          style={{ flex: 1 }}
        >
          <Text variant="strong">{reminder.title}</Text>
          <Text color="secondary">{reminder.body}</Text>
        </Touchable>
        <RoundButton
          bare
          icon="close"
          label={locale.t("common.close")}
          onPress={() => scheduler.dismiss(reminder.id)}
        />
      </Line>
      {reminder.actions.length > 0 && (
        <Line gap="sm" wrap>
          {reminder.actions.map((action) => (
            <Button
              key={action}
              kind="outline"
              compact
              title={labelsIn(locale)[action]}
              onPress={() => scheduler.respond(reminder, action)}
            />
          ))}
        </Line>
      )}
    </Card>
  );
}
