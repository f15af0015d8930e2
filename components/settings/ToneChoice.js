import { TONES } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { toneSample } from "../../src/i18n/slotText.js";
import { Segmented } from "../ui/index.js";

/** With a `fallback`, null is a choice too: the tone that the user set for everything. */
export default function ToneChoice({ fallback, value, onChange }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <Segmented
      label={t("fields.tone")}
      hint={t("settings.toneSample", {
        sample: toneSample(value ?? fallback, locale),
      })}
      options={fallback ? [null, ...TONES] : TONES}
      nameOf={(tone) => t(`options.${tone ?? "default"}`)}
      value={value}
      onChange={onChange}
    />
  );
}
