import { useLocale } from "../../context/ThemeContext.js";
import { Button, Heading, Meter, Screen, Text } from "../ui/index.js";
import QuizStep from "./QuizStep.js";

export default function Quiz({
  form,
  step,
  position,
  total,
  back,
  next,
  quickStart,
}) {
  const { t } = useLocale();
  const progress = t("quiz.progress", { position, total });
  const corner = (
    <Text variant="label" color="muted">
      {progress}
    </Text>
  );
  const footer = (
    <>
      <Button
        title={t(position === total ? "quiz.finish" : "quiz.next")}
        onPress={next}
      />
      {quickStart && (
        <Button
          kind="outline"
          title={t("quiz.quickStart")}
          onPress={quickStart}
        />
      )}
    </>
  );
  return (
    <Screen onBack={back} corner={corner} footer={footer}>
      <Meter label={progress} share={position / total} />
      <Heading
        title={t(`quiz.steps.${step}.title`)}
        subtitle={t(`quiz.steps.${step}.hint`)}
      />
      <QuizStep key={step} step={step} form={form} />
      {quickStart && (
        <Text
          variant="label"
          color="muted"
          centered
          style={{ marginTop: "auto" }}
        >
          {t("quiz.quickStartHint")}
        </Text>
      )}
    </Screen>
  );
}
