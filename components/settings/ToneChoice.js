import { TONES } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { formatToneSample } from "../../src/i18n/slotText.js";
import { Segmented } from "../ui/index.js";

/** With `defaultTone`, null is also an option and means that tone. `habitId` selects the sample message. */
export default function ToneChoice({ defaultTone, habitId, value, onChange }) {
  const locale = useLocale();
  const { t } = locale;

  return (
    <Segmented
      label={t("fields.tone")}
      hint={t("settings.toneSample", {
        sample: formatToneSample(value ?? defaultTone, locale, habitId),
      })}
      options={defaultTone ? [null, ...TONES] : TONES}
      nameOf={(tone) => t(`options.${tone ?? "default"}`)}
      value={value}
      onChange={onChange}
    />
  );
}
