import { memo } from "react";
import { useLocale } from "../../context/ThemeContext.js";
import { Card, Column, Line, Meter, SectionTitle, Text } from "../ui/index.js";

/** Bars of { name, done, due }. The words beside each say all that it shows. */
export default memo(function BarChart({ title, note, bars }) {
  const { t, format } = useLocale();
  return (
    <Card>
      <SectionTitle title={title} note={note} />
      {bars.length === 0 && (
        <Text color="secondary">{t("progress.empty")}</Text>
      )}
      {bars.map(({ id, name, done, due, color, note: detail }) => (
        <Column key={id} accessible testID="chart-bar" gap="xs">
          <Line spread wrap gap="xs">
            <Text>{name}</Text>
            <Text variant="label" color="secondary">
              {due > 0
                ? `${format.percent(done / due)} · ${t("home.doneCount", { done, due })}`
                : t("home.nothingDue")}
            </Text>
          </Line>
          <Meter thick color={color} share={due && done / due} />
          {detail && (
            <Text variant="label" color="muted">
              {detail}
            </Text>
          )}
        </Column>
      ))}
    </Card>
  );
});
