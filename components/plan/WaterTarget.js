import { useLocale } from "../../context/ThemeContext.js";
import { refillAmounts, waterTargetMl } from "../../utils/schedule/water.js";
import { Column, Text } from "../ui/index.js";

export default function WaterTarget({ form: { draft, preview } }) {
  const { t, format } = useLocale();
  const volume = (ml) => format.volume(ml, draft.profile.unitSystem);
  return (
    <Column aria-live="polite">
      <Text variant="display">{volume(waterTargetMl(preview))}</Text>
      <Text color="secondary">
        {t("fields.refills", {
          count: refillAmounts(preview).length,
          bottle: volume(preview.profile.bottleMl),
        })}
      </Text>
    </Column>
  );
}
