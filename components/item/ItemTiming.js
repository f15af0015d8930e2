import { memo } from "react";
import { RANGES } from "../../constants/limits.js";
import { CATEGORIES, TIME_RULES } from "../../constants/options.js";
import { useLocale } from "../../context/ThemeContext.js";
import { problemText } from "../../src/i18n/errorText.js";
import {
  Chip,
  Group,
  Labelled,
  Line,
  NumberRow,
  Segmented,
  TimeRow,
  WeekdayPicker,
} from "../ui/index.js";

const STARTING_MINUTES = { afterWake: 60, beforeBed: 120, clock: 720 };

export default memo(function ItemTiming({
  category,
  rule,
  days,
  daysProblem,
  onChange,
}) {
  const locale = useLocale();
  const { t } = locale;
  const set = (fields) => onChange((item) => ({ ...item, ...fields }));
  const setMinutes = (minutes) => set({ rule: { ...rule, minutes } });
  return (
    <>
      <Labelled label={t("item.category")}>
        <Line role="radiogroup" aria-label={t("item.category")} gap="sm" wrap>
          {CATEGORIES.map((each) => (
            <Chip
              key={each}
              role="radio"
              icon={each}
              title={t(`categories.${each}`)}
              checked={each === category}
              onPress={() => set({ category: each })}
            />
          ))}
        </Line>
      </Labelled>
      <Segmented
        label={t("item.when")}
        options={TIME_RULES}
        nameOf={(kind) => t(`item.rules.${kind}`)}
        value={rule.kind}
        onChange={(kind) =>
          kind !== rule.kind &&
          set({ rule: { kind, minutes: STARTING_MINUTES[kind] } })
        }
      />
      <Group>
        {rule.kind === "clock" ? (
          <TimeRow
            label={t("item.time")}
            minute={rule.minutes}
            onChange={setMinutes}
          />
        ) : (
          <NumberRow
            label={t(`item.rules.${rule.kind}`)}
            unit="min"
            range={RANGES.ruleMinutes}
            value={rule.minutes}
            onChange={setMinutes}
          />
        )}
      </Group>
      <WeekdayPicker
        label={t("item.days")}
        error={problemText(daysProblem, locale)}
        value={days}
        onChange={(chosen) => set({ days: chosen })}
      />
    </>
  );
});
