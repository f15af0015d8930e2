import { RANGES } from "../../constants/limits.js";
import { useLocale } from "../../context/ThemeContext.js";
import { UNITS_BY_SYSTEM } from "../../utils/input/units.js";
import { findHabit } from "../../utils/plan/habits.js";
import { NumberRow } from "../ui/index.js";

const UNIT_BY_FIELD = {
  weightKg: "weight",
  bottleMl: "volume",
  ownTargetMl: "volume",
  sittingHours: "h",
  checkIns: "",
};

/** A number of the profile, or of one `habit`'s params. */
export default function PlanNumber({
  form: { draft, setProfile, setParams },
  name,
  habit,
  ...props
}) {
  const { t } = useLocale();
  const unit = UNIT_BY_FIELD[name] ?? "min";
  return (
    <NumberRow
      {...props}
      label={t(`fields.${name}`)}
      unit={UNITS_BY_SYSTEM[draft.profile.unitSystem][unit] ?? unit}
      range={RANGES[name]}
      value={(habit ? findHabit(draft, habit).params : draft.profile)[name]}
      onChange={(value) =>
        habit
          ? setParams(habit, { [name]: value })
          : setProfile({ [name]: value })
      }
    />
  );
}
