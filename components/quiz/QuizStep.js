import { ACTIVITIES, TONES, UNIT_SYSTEMS } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { formatToneSample } from "../../src/i18n/slotText.js";
import { UNITS_BY_SYSTEM } from "../../utils/input/units.js";
import {
  CheckInFields,
  DayPreview,
  HoursFields,
  PlanNumber,
  ProfileChoice,
  WaterTarget,
  WeekendFields,
} from "../plan/index.js";
import { ChoiceCards, Group, Notice, Segmented } from "../ui/index.js";

function Measure({ form, name, measure }) {
  const { t } = useLocale();
  return (
    <>
      <Segmented
        label={t("settings.units")}
        options={UNIT_SYSTEMS}
        nameOf={(system) => t(`units.${UNITS_BY_SYSTEM[system][measure]}`)}
        value={form.draft.profile.unitSystem}
        onChange={(unitSystem) => form.setProfile({ unitSystem })}
      />
      <Group>
        <PlanNumber form={form} name={name} />
      </Group>
    </>
  );
}

function Cards({ form, name, ...props }) {
  const { t } = useLocale();
  return (
    <ChoiceCards
      {...props}
      label={t(`fields.${name}`)}
      nameOf={(option) => t(`options.${option}`)}
      value={form.draft.profile[name]}
      onChange={(value) => form.setProfile({ [name]: value })}
    />
  );
}

const STEPS = {
  hours: (form) => <HoursFields form={form} />,
  weekend: (form) => <WeekendFields form={form} />,
  body: (form) => (
    <>
      <Measure form={form} name="weightKg" measure="weight" />
      <ProfileChoice form={form} name="sex" />
    </>
  ),
  activity: (form, { t }) => (
    <Cards
      form={form}
      name="activity"
      options={ACTIVITIES}
      describe={(level) => t(`quiz.levels.${level}`)}
    />
  ),
  bottle: (form, { t }) => (
    <>
      <Measure form={form} name="bottleMl" measure="volume" />
      <WaterTarget form={form} />
      <Notice body={t("quiz.notMedical")} />
    </>
  ),
  sitting: (form) => (
    <>
      <Group>
        <PlanNumber form={form} name="sittingHours" />
      </Group>
      <DayPreview plan={form.preview} habitId="movement" />
    </>
  ),
  checkIns: (form) => (
    <>
      <CheckInFields form={form} />
      <DayPreview plan={form.preview} habitId="screen" />
    </>
  ),
  tone: (form, locale) => (
    <Cards
      form={form}
      name="tone"
      options={TONES}
      describe={(tone) => formatToneSample(tone, locale)}
    />
  ),
};

export default function QuizStep({ step, form }) {
  return STEPS[step](form, useLocale());
}
