import { Dot } from "../../components/dots/index.js";
import { EntryList } from "../../components/reminder/index.js";
import { DeadEnd } from "../../components/shell/index.js";
import {
  Group,
  Heading,
  Problem,
  Row,
  Screen,
  Spinner,
  Toggle,
} from "../../components/ui/index.js";
import { useDay } from "../../hooks/useDay.js";

export default function Day() {
  const { t, exits, exists, title, day, error, reload, toggle, setPaused } =
    useDay();
  if (!exists) return <DeadEnd {...exits} />;
  return (
    <Screen onBack={exits.onBack}>
      <Heading title={title} />
      <Problem error={error} onRetry={reload} />
      {!day && !error && <Spinner />}
      {day && (
        <>
          <Group>
            <Row
              testID="day-state"
              strong
              leading={<Dot state={day.state} size={36} />}
              title={t(`dots.states.${day.state}`)}
              subtitle={
                day.due > 0
                  ? t("home.doneCount", { done: day.done, due: day.due })
                  : t("home.nothingDue")
              }
            />
            <Row
              title={t("progress.markPaused")}
              subtitle={t("pause.pauseHint")}
            >
              <Toggle
                label={t("progress.markPaused")}
                value={day.isPaused}
                onChange={setPaused}
              />
            </Row>
          </Group>
          <EntryList entries={day.entries} onToggle={toggle} />
        </>
      )}
    </Screen>
  );
}
