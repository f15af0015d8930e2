import { StyleSheet, useWindowDimensions } from "react-native";
import { useLocale } from "../../context/ThemeContext.js";
import { SPACE } from "../../src/design/index.js";
import { habitName, habitSummary } from "../../src/i18n/habitText.js";
import { isBaseHabit } from "../../utils/plan/habits.js";
import { hasScheduledSlot } from "../../utils/schedule/layout.js";
import { Column, Group, IconTile, Line, Row, Toggle } from "../ui/index.js";

const MIN_WIDTH_FOR_CHEVRON = 360;

export default function HabitGroup({
  plan,
  habits,
  onEdit,
  onSwitch,
  children,
}) {
  const locale = useLocale();
  const { width, fontScale } = useWindowDimensions();
  function formatSubtitle(habit) {
    const summary = habitSummary(plan, habit, locale);
    const isDropped =
      habit.enabled && !isBaseHabit(habit) && !hasScheduledSlot(plan, habit.id);
    return isDropped ? `${summary}\n${locale.t("adopt.dropped")}` : summary;
  }

  return (
    <Group>
      {habits.map((habit) => (
        <Line key={habit.id} gap={null} style={styles.line}>
          <Column fill>
            <Row
              strong
              leading={
                <IconTile
                  icon={habit.category}
                  color={habit.enabled ? habit.category : "muted"}
                />
              }
              title={habitName(habit, locale)}
              subtitle={formatSubtitle(habit)}
              showsChevron={width / fontScale >= MIN_WIDTH_FOR_CHEVRON}
              onPress={() => onEdit(habit)}
            />
          </Column>
          <Toggle
            label={habitName(habit, locale)}
            value={habit.enabled}
            onChange={(enabled) => onSwitch(habit, enabled)}
          />
        </Line>
      ))}
      {children}
    </Group>
  );
}

const styles = StyleSheet.create({ line: { paddingEnd: SPACE.lg } });
