import { useLocale } from "../../context/ThemeContext.js";
import { habitSummary } from "../../src/i18n/habitText.js";
import { isBaseHabit } from "../../utils/plan/habits.js";
import { hasScheduledSlot } from "../../utils/schedule/layout.js";
import { Group } from "../ui/index.js";
import HabitRow from "./HabitRow.js";

export default function HabitGroup({ plan, habits, children, ...handlers }) {
  const locale = useLocale();

  // Rows do not receive `plan`, so an edit re-renders only those that it changes.
  const getPlanProps = (habit) =>
    isBaseHabit(habit)
      ? { summary: habitSummary(plan, habit, locale) }
      : { isDropped: habit.enabled && !hasScheduledSlot(plan, habit.id) };

  return (
    <Group>
      {habits.map((habit) => (
        <HabitRow
          key={habit.id}
          habit={habit}
          {...getPlanProps(habit)}
          {...handlers}
        />
      ))}
      {children}
    </Group>
  );
}
