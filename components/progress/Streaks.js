import { useLocale } from "../../context/ThemeContext.js";
import { Card, Line, Text } from "../ui/index.js";

export default function Streaks({ streaks }) {
  const { t } = useLocale();
  return (
    <Line wrap style={{ alignItems: "stretch" }}>
      {Object.entries(streaks).map(([name, count]) => (
        <Card
          key={name}
          accessible
          testID={`${name}-streak`}
          style={{ flexGrow: 1, minWidth: "45%", maxWidth: "100%", gap: 0 }}
        >
          <Text variant="label" color="muted">
            {t(`progress.streaks.${name}`)}
          </Text>
          <Text variant="title">{t("progress.days", { count })}</Text>
        </Card>
      ))}
    </Line>
  );
}
