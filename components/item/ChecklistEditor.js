import { memo, useCallback, useState } from "react";
import { COUNTS } from "../../constants/limits.js";
import { CHECKLIST_KINDS } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { problemText } from "../../src/i18n/errorText.js";
import { Button, FieldError, Segmented } from "../ui/index.js";
import StepEditor from "./StepEditor.js";

const KINDS = ["none", ...CHECKLIST_KINDS];

const withBlankStep = (steps) => [
  ...steps,
  {
    id: Math.max(0, ...steps.map(({ id }) => id)) + 1,
    text: "",
    durationSec: null,
  },
];

export default memo(function ChecklistEditor({
  checklist,
  problems,
  path,
  onChange,
}) {
  const locale = useLocale();
  const { t } = locale;
  // A stray tap on "None" must not cost the steps that were typed.
  const [shelvedSteps, setShelvedSteps] = useState(() => withBlankStep([]));
  const changeSteps = useCallback(
    (change) =>
      onChange((item) => ({
        ...item,
        checklist: { ...item.checklist, steps: change(item.checklist.steps) },
      })),
    [onChange],
  );

  function chooseKind(kind) {
    const steps = checklist?.steps ?? shelvedSteps;
    setShelvedSteps(steps);
    onChange((item) => ({
      ...item,
      checklist: kind === "none" ? null : { kind, steps },
    }));
  }

  return (
    <>
      <Segmented
        label={t("item.checklist")}
        options={KINDS}
        nameOf={(kind) => t(`slots.kinds.${kind}`)}
        value={checklist?.kind ?? "none"}
        onChange={chooseKind}
      />
      {checklist?.steps.map((step, index) => (
        <StepEditor
          key={step.id}
          step={step}
          index={index}
          isLast={index === checklist.steps.length - 1}
          problem={problems[`${path}checklist.steps.${index}.text`]}
          changeSteps={changeSteps}
        />
      ))}
      <FieldError
        message={problemText(problems[`${path}checklist.steps`], locale)}
      />
      {checklist?.steps.length < COUNTS.steps.max && (
        <Button
          kind="outline"
          icon="add"
          title={t("item.addStep")}
          onPress={() => changeSteps(withBlankStep)}
        />
      )}
    </>
  );
});
