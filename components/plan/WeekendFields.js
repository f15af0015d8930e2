import { useLocale } from "../../context/ThemeContext.js";
import { shortNight } from "../../utils/schedule/frame.js";
import { toMinute } from "../../utils/time/minutes.js";
import { Group, Notice, WeekdayPicker } from "../ui/index.js";
import PlanNumber from "./PlanNumber.js";

export default function WeekendFields({ form }) {
  const { t, format } = useLocale();
  const { profile } = form.preview;
  const shifted = (time) =>
    format.time(toMinute(time) + profile.weekendShiftMin);
  const night = shortNight(profile);
  return (
    <>
      <Group
        hint={t("fields.weekendHours", {
          wake: shifted(profile.wakeTime),
          bed: shifted(profile.bedTime),
        })}
      >
        <PlanNumber form={form} name="weekendShiftMin" />
      </Group>
      <WeekdayPicker
        label={t("fields.weekendDays")}
        value={form.draft.profile.weekendDays}
        onChange={(weekendDays) => form.setProfile({ weekendDays })}
      />
      {night && (
        <Notice
          role="status"
          icon="warning"
          color="warning"
          body={t("fields.shortNight", {
            duration: format.duration(night.minutes),
            weekday: format.weekday(night.weekday),
          })}
        />
      )}
    </>
  );
}
