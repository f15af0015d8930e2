import { CHECK_IN_WINDOWS } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { findHabit } from "../../utils/plan/habits.js";
import { Group, Segmented } from "../ui/index.js";
import PlanNumber from "./PlanNumber.js";

export default function CheckInFields({ form }) {
  const { t, format } = useLocale();
  return (
    <>
      <Group>
        <PlanNumber form={form} habit="screen" name="checkIns" />
      </Group>
      <Segmented
        label={t("fields.windowMin")}
        options={CHECK_IN_WINDOWS}
        nameOf={format.duration}
        value={findHabit(form.draft, "screen").params.windowMin}
        onChange={(windowMin) => form.setParams("screen", { windowMin })}
      />
    </>
  );
}
