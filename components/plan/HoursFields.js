import { useLocale } from "../../context/ThemeContext.js";
import { problemText } from "../../src/i18n/errorText.js";
import { frameProblem, minutesInBed } from "../../utils/schedule/frame.js";
import { toMinute, toTime } from "../../utils/time/minutes.js";
import { Group, TimeRow } from "../ui/index.js";

export default function HoursFields({ form: { draft, setProfile }, children }) {
  const locale = useLocale();
  const { t, format } = locale;
  const { profile } = draft;
  const problem = frameProblem(profile);
  const field = (name) => ({
    label: t(`fields.${name}`),
    minute: toMinute(profile[name]),
    onChange: (minute) => setProfile({ [name]: toTime(minute) }),
  });
  return (
    <Group
      hint={
        problem
          ? null
          : t("fields.inBed", {
              duration: format.duration(minutesInBed(profile)),
            })
      }
    >
      <TimeRow {...field("wakeTime")} />
      <TimeRow {...field("bedTime")} error={problemText(problem, locale)} />
      {children}
    </Group>
  );
}
