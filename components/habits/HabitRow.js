import { memo } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useLocale } from "../../context/ThemeContext.js";
import { SPACE } from "../../src/design/index.js";
import { habitName } from "../../src/i18n/habitText.js";
import { ruleAndDays } from "../../src/i18n/lifestyleText.js";
import { Column, IconTile, Line, Row, Toggle } from "../ui/index.js";

const MIN_WIDTH_FOR_CHEVRON = 360;

/** `summary` defaults to the habit's time rule and days, which base habits do not have. */
export default memo(function HabitRow({
  habit,
  summary,
  isDropped,
  onEdit,
  onSwitch,
}) {
  const locale = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const name = habitName(habit, locale);
  const subtitleLines = [summary ?? ruleAndDays(habit.params, locale)];
  if (isDropped) subtitleLines.push(locale.t("adopt.dropped"));

  return (
    <Line gap={null} style={styles.line}>
      <Column fill>
        <Row
          strong
          leading={
            <IconTile
              icon={habit.category}
              color={habit.enabled ? habit.category : "muted"}
            />
          }
          title={name}
          subtitle={subtitleLines.join("\n")}
          showsChevron={width / fontScale >= MIN_WIDTH_FOR_CHEVRON}
          onPress={() => onEdit(habit)}
        />
      </Column>
      <Toggle
        label={name}
        value={habit.enabled}
        onChange={(enabled) => onSwitch(habit, enabled)}
      />
    </Line>
  );
});

const styles = StyleSheet.create({ line: { paddingEnd: SPACE.lg } });
