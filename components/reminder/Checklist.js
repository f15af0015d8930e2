import { useLocale } from "../../context/ThemeContext.js";
import { CheckRow, Chip, Group } from "../ui/index.js";
import TimerCard from "./TimerCard.js";

function StepTimer({ steps, step, leftMs, state, toggle }) {
  const { t, embed } = useLocale();
  const place = t("quiz.progress", {
    position: steps.indexOf(step) + 1,
    total: steps.length,
  });
  return (
    <TimerCard
      caption={`${place} · ${embed(step.text)}`}
      leftMs={leftMs}
      totalMs={step.durationSec * 1000}
    >
      <Chip
        icon={state === "running" ? "pause" : "play"}
        title={t(`reminder.timer.${state}`)}
        onPress={toggle}
      />
    </TimerCard>
  );
}

export default function Checklist({ steps, stepsDone, timer, tick }) {
  const { format } = useLocale();
  return (
    <>
      {timer && <StepTimer steps={steps} {...timer} />}
      <Group>
        {steps.map(({ id, text, durationSec }) => (
          <CheckRow
            key={id}
            byUser
            title={text}
            color={stepsDone.includes(id) ? "muted" : "text"}
            value={durationSec && format.seconds(durationSec)}
            checked={stepsDone.includes(id)}
            onChange={(isTicked) => tick([id], isTicked)}
          />
        ))}
      </Group>
    </>
  );
}
