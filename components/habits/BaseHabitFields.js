import { useLocale } from "../../context/ThemeContext.js";
import { findHabit } from "../../utils/plan/habits.js";
import { usualSittingStart } from "../../utils/schedule/habitRules.js";
import { suggestedWaterMl } from "../../utils/schedule/water.js";
import { toTime } from "../../utils/time/minutes.js";
import {
  CheckInFields,
  HoursFields,
  PlanNumber,
  ProfileChoice,
  WaterTarget,
  WeekendFields,
} from "../plan/index.js";
import { Group, Row, TimeRow, WeekdayPicker } from "../ui/index.js";

function SleepFields({ form }) {
  return (
    <>
      <HoursFields form={form} />
      <WeekendFields form={form} />
    </>
  );
}

function HydrationFields({ form }) {
  const { t, format } = useLocale();
  return (
    <>
      <WaterTarget form={form} />
      <Group
        hint={t("fields.ownTargetHint", {
          amount: format.volume(suggestedWaterMl(form.preview.profile)),
        })}
      >
        <PlanNumber form={form} name="weightKg" />
        <PlanNumber form={form} name="bottleMl" />
        <PlanNumber form={form} habit="hydration" name="ownTargetMl" optional />
      </Group>
      <ProfileChoice form={form} name="sex" />
      <ProfileChoice form={form} name="activity" />
    </>
  );
}

function MovementFields({ form }) {
  const { t } = useLocale();
  const { sittingStart, days } = findHabit(form.draft, "movement").params;
  const set = (params) => form.setParams("movement", params);
  return (
    <>
      <Group>
        <TimeRow
          label={t("fields.sittingStart")}
          hint={sittingStart === null && t("fields.followsWaking")}
          minute={usualSittingStart(form.draft)}
          onChange={(minute) => set({ sittingStart: toTime(minute) })}
        />
        {sittingStart !== null && (
          <Row
            title={t("fields.followWaking")}
            onPress={() => set({ sittingStart: null })}
          />
        )}
        <PlanNumber form={form} name="sittingHours" />
        <PlanNumber form={form} habit="movement" name="intervalMin" />
      </Group>
      <WeekdayPicker
        label={t("fields.sittingDays")}
        value={days}
        onChange={(chosen) => set({ days: chosen })}
      />
    </>
  );
}

function NutritionFields({ form }) {
  return (
    <Group hint={useLocale().t("fields.cutoffHint")}>
      <PlanNumber form={form} habit="nutrition" name="cutoffMin" />
    </Group>
  );
}

const FIELDS = {
  sleep: SleepFields,
  hydration: HydrationFields,
  movement: MovementFields,
  screen: CheckInFields,
  nutrition: NutritionFields,
};

export default function BaseHabitFields({ form, habit }) {
  const { t } = useLocale();
  const Fields = FIELDS[habit.id];
  const movedCount = Object.keys(habit.params.delays ?? {}).length;
  return (
    <>
      <Fields form={form} />
      {movedCount > 0 && (
        <Group>
          <Row
            title={t("tuneUp.resetTimes")}
            subtitle={t("tuneUp.movedTimes", { count: movedCount })}
            onPress={() => form.setParams(habit.id, { delays: {} })}
          />
        </Group>
      )}
    </>
  );
}
