import {
  AnswerButtons,
  Checklist,
  TimerCard,
  slotTile,
} from "../../../components/reminder/index.js";
import { DeadEnd } from "../../../components/shell/index.js";
import { Button, Heading, Screen, Text } from "../../../components/ui/index.js";
import { useReminder } from "../../../hooks/useReminder.js";

export default function Reminder() {
  const { t, exits, slot, pastDay, ...reminder } = useReminder();

  if (pastDay) {
    return (
      <DeadEnd
        {...exits}
        title={t("reminder.pastTitle")}
        body={t("reminder.pastBody", { date: pastDay.name })}
      >
        <Button
          kind="outline"
          title={t("reminder.openDay")}
          onPress={pastDay.open}
        />
      </DeadEnd>
    );
  }
  if (!slot)
    return (
      <DeadEnd
        {...exits}
        title={t("reminder.goneTitle")}
        body={t("errors.reminder_gone")}
      />
    );

  const corner = (
    <Text variant="label" color="muted">
      {reminder.time}
    </Text>
  );
  return (
    <Screen
      onBack={exits.onBack}
      corner={corner}
      footer={<AnswerButtons {...reminder} />}
    >
      <Heading
        tile={slotTile(slot)}
        overline={reminder.subtitle}
        title={reminder.title}
        byUser={slot.role === "item"}
      />
      <Text testID="reminder-message" color="secondary">
        {reminder.message}
      </Text>
      {reminder.checkIn && (
        <TimerCard caption={t("reminder.timeLeft")} {...reminder.checkIn} />
      )}
      {reminder.checklist && <Checklist {...reminder.checklist} />}
    </Screen>
  );
}
