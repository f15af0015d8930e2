import { useLocale } from "../../context/ThemeContext.js";
import { Button, Line, Text } from "../ui/index.js";

export default function AnswerButtons({
  note,
  isAnswered,
  snoozeProblem,
  answer,
  undo,
}) {
  const { t } = useLocale();
  return (
    <>
      {note && (
        <Line spread>
          <Text role="status" variant="strong">
            {note}
          </Text>
          <Button
            kind="outline"
            compact
            title={t("common.undo")}
            onPress={undo}
          />
        </Line>
      )}
      {!isAnswered && (
        <>
          <Button title={t("common.done")} onPress={() => answer("done")} />
          <Line wrap>
            <Button
              kind="outline"
              share
              title={t("reminder.snooze")}
              disabled={Boolean(snoozeProblem)}
              onPress={() => answer("snoozed")}
            />
            <Button
              kind="outline"
              share
              title={t("reminder.skip")}
              onPress={() => answer("skipped")}
            />
          </Line>
          {snoozeProblem && (
            <Text variant="label" color="muted" centered>
              {snoozeProblem}
            </Text>
          )}
        </>
      )}
    </>
  );
}
