import { useLocale } from "../../context/ThemeContext.js";
import { Column } from "../ui/index.js";
import ReminderRow from "./ReminderRow.js";

/** Lines of history, each with its `outcome` and a tick that can be set or cleared. */
export default function EntryList({ entries, onToggle }) {
  const { t } = useLocale();
  return (
    <Column>
      {entries.map((entry, index) => (
        <ReminderRow
          key={entry.id}
          testID="entry-row"
          slot={entry}
          status={entry.outcome}
          note={t(`outcomes.${entry.outcome}`)}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onToggle={onToggle}
        />
      ))}
    </Column>
  );
}
