import { useLocale } from "../../context/ThemeContext.js";
import { LifestyleCard } from "../lifestyle/index.js";
import { Button, Column, Line, Text } from "../ui/index.js";

export default function ModerationCase({
  lifestyle,
  onOpen,
  onHide,
  onRestore,
  onDismiss,
}) {
  const { t, format, embed } = useLocale();
  const { hiddenReason } = lifestyle;
  const reports = Object.entries(lifestyle.reports).map(
    ([reason, count]) =>
      `${t(`moderation.reasons.${reason}`)} (${format.number(count)})`,
  );
  const button = (key, handler, kind = "outline") => (
    <Button
      kind={kind}
      compact
      share
      title={t(key)}
      onPress={() => handler(lifestyle)}
    />
  );
  return (
    <Column testID="moderation-case" gap="sm">
      <LifestyleCard
        lifestyle={lifestyle}
        badge={hiddenReason && t("studio.statuses.hidden")}
        onOpen={onOpen}
      />
      {reports.length > 0 && (
        <Text color="warning">
          {t("moderation.reportedFor", { reasons: format.list(reports) })}
        </Text>
      )}
      {hiddenReason && (
        <Text color="secondary">
          {t("moderation.hiddenFor", { reason: embed(hiddenReason) })}
        </Text>
      )}
      <Line gap="sm" wrap>
        {hiddenReason
          ? button("moderation.restore", onRestore)
          : button("moderation.hide", onHide, "danger")}
        {reports.length > 0 && button("moderation.dismiss", onDismiss)}
      </Line>
    </Column>
  );
}
