import { memo } from "react";
import { RANGES } from "../../constants/limits.js";
import { useLocale } from "../../context/ThemeContext.js";
import { SPACE } from "../../src/design/index.js";
import { problemText } from "../../src/i18n/errorText.js";
import { replacedAt } from "../../utils/common/collections.js";
import {
  Card,
  Column,
  FieldError,
  Input,
  Line,
  NumberRow,
  Text,
} from "../ui/index.js";
import OrderButtons from "./OrderButtons.js";

export default memo(function StepEditor({
  step,
  index,
  isLast,
  problem,
  changeSteps,
}) {
  const locale = useLocale();
  const { t } = locale;
  const name = t("item.step", { position: index + 1 });
  const set = (fields) =>
    changeSteps((steps) =>
      replacedAt(steps, index, { ...steps[index], ...fields }),
    );
  return (
    <Card flush>
      <Column
        gap="xs"
        style={{ paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs }}
      >
        <Line spread wrap gap={null}>
          <Text variant="overline" color="muted">
            {name}
          </Text>
          <OrderButtons
            name={name}
            index={index}
            isLast={isLast}
            changeList={changeSteps}
          />
        </Line>
        <Input
          multiline
          label={name}
          invalid={Boolean(problem)}
          value={locale.text(step.text)}
          onChangeText={(text) => set({ text })}
        />
        <FieldError message={problemText(problem, locale)} />
      </Column>
      <NumberRow
        optional
        label={t("item.timer")}
        spokenLabel={`${t("item.timer")}, ${name}`}
        hint={t("item.optional")}
        unit="s"
        range={RANGES.stepSeconds}
        value={step.durationSec}
        onChange={(durationSec) => set({ durationSec })}
      />
    </Card>
  );
});
