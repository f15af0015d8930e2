import { memo } from "react";
import { useLocale } from "../../context/ThemeContext.js";
import { SPACE } from "../../src/design/index.js";
import { YearGrid } from "../dots/index.js";
import { Chip, Heading, Icon, Line, Text, Touchable } from "../ui/index.js";

const Title = memo(function Title({ today, streak, onOpen }) {
  const { t, format } = useLocale();
  return (
    <Heading title={t("home.title")} subtitle={format.date(today)}>
      <Chip
        icon="streak"
        title={t("home.streak", { count: streak })}
        onPress={onOpen}
      />
    </Heading>
  );
});

const Caption = memo(function Caption({ year, dot }) {
  const { t } = useLocale();
  const day = t("dots.day", { day: dot });
  return (
    <Line spread>
      <Text variant="label" color="muted">
        {year > 1 ? `${t("dots.year", { year })} · ${day}` : day}
      </Text>
      <Line gap="xs">
        <Text variant="label" color="muted">
          {t("progress.title")}
        </Text>
        <Icon name="forward" color="muted" size={14} />
      </Line>
    </Line>
  );
});

export default memo(function YearSummary({
  today,
  streak,
  year,
  dot,
  dotYear,
  onOpen,
}) {
  return (
    <>
      <Title today={today} streak={streak} onOpen={onOpen} />
      <Touchable onPress={onOpen} style={{ gap: SPACE.sm }}>
        <Caption year={year} dot={dot} />
        <YearGrid testID="year-grid" dotYear={dotYear} />
      </Touchable>
    </>
  );
});
