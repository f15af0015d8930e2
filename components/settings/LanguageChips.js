import { LANGUAGES, LANGUAGE_NAMES } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { Chip, Line } from "../ui/index.js";

export default function LanguageChips({ onChange }) {
  const { t, language } = useLocale();
  return (
    <Line role="radiogroup" aria-label={t("settings.language")} gap="sm" wrap>
      {LANGUAGES.map((each) => (
        <Chip
          key={each}
          role="radio"
          title={LANGUAGE_NAMES[each]}
          checked={each === language}
          onPress={() => onChange(each)}
        />
      ))}
    </Line>
  );
}
