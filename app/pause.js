import { MonthGrid } from "../components/calendar/index.js";
import {
  Button,
  Chip,
  Heading,
  Labelled,
  Line,
  Notice,
  Screen,
} from "../components/ui/index.js";
import { usePause } from "../hooks/usePause.js";

export default function Pause() {
  const { t, exits, notices, quietChoices, calendar, pauseButton } = usePause();
  return (
    <Screen
      onBack={exits.onBack}
      footer={pauseButton && <Button {...pauseButton} />}
    >
      <Heading title={t("pause.title")} />
      {notices.map((notice) => (
        <Notice key={notice.title} {...notice} />
      ))}
      <Labelled label={t("pause.quietFor")} hint={t("pause.quietHint")}>
        <Line gap="sm" wrap>
          {quietChoices.map((choice) => (
            <Chip key={choice.title} {...choice} />
          ))}
        </Line>
      </Labelled>
      <Labelled
        label={t("pause.pauseFor")}
        hint={`${t("pause.pickDays")} ${t("pause.pauseHint")}`}
      >
        <MonthGrid {...calendar} />
      </Labelled>
    </Screen>
  );
}
