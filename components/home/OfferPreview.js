import { useLocale } from "../../context/ThemeContext.js";
import { busiestDayCount } from "../../utils/schedule/layout.js";
import { DayPreview } from "../plan/index.js";
import { Button, Dialog, Text } from "../ui/index.js";

export default function OfferPreview({
  title,
  body,
  opened,
  edited,
  habitId,
  onApply,
  onCancel,
}) {
  const { t } = useLocale();
  const [before, after] = [opened, edited].map(busiestDayCount);
  return (
    <Dialog title={title} body={body} onCancel={onCancel}>
      <DayPreview plan={edited} habitId={habitId} />
      {before !== after && (
        <Text>{t("tuneUp.countChange", { before, after })}</Text>
      )}
      <Button title={t("tuneUp.apply")} onPress={onApply} />
    </Dialog>
  );
}
