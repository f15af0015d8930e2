import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { Platform } from "react-native";
import { MINUTE_MS } from "../utils/time/minutes.js";

const A_DAY = Date.UTC(2001, 0, 15);

/** Works in UTC, where no time is skipped and `Date` cannot hold a stale zone. */
export default function TimePicker({
  label,
  minute,
  onChange,
  uses24Hour,
  language,
  scheme,
  renderButton,
}) {
  const picker = {
    mode: "time",
    timeZoneName: "UTC",
    value: new Date(A_DAY + minute * MINUTE_MS),
    onValueChange: (event, date) =>
      onChange(date.getUTCHours() * 60 + date.getUTCMinutes()),
  };
  if (Platform.OS === "android")
    return renderButton(() =>
      DateTimePickerAndroid.open({ ...picker, is24Hour: uses24Hour }),
    );
  return (
    <DateTimePicker
      {...picker}
      display="compact"
      locale={`${language}@hours=${uses24Hour ? "h23" : "h12"}`}
      themeVariant={scheme}
      accessibilityLabel={label}
    />
  );
}
