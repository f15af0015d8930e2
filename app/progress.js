import { MonthGrid } from "../components/calendar/index.js";
import { DotLegend, YearGrid } from "../components/dots/index.js";
import { BarChart, Streaks } from "../components/progress/index.js";
import {
  Card,
  Deferred,
  Heading,
  Labelled,
  Problem,
  Screen,
  Spinner,
  Stepper,
} from "../components/ui/index.js";
import { useProgress } from "../hooks/useProgress.js";

export default function Progress() {
  const {
    t,
    exits,
    streaks,
    yearPager,
    dotYear,
    calendar,
    charts,
    error,
    reload,
  } = useProgress();
  return (
    <Screen onBack={exits.onBack}>
      <Heading title={t("progress.title")} />
      <Streaks streaks={streaks} />
      <Card>
        <Stepper {...yearPager} />
        <YearGrid testID="progress-grid" dotYear={dotYear} />
        <DotLegend />
      </Card>
      <Deferred>
        <Labelled hint={t("progress.repairHint")}>
          <MonthGrid {...calendar} />
        </Labelled>
        <Problem error={error} onRetry={reload} />
        {!charts && !error && <Spinner />}
      </Deferred>
      {charts && (
        <>
          <BarChart title={t("progress.weeks")} bars={charts.weeks} />
          <BarChart
            title={t("progress.byHabit")}
            note={t("progress.period")}
            bars={charts.habits}
          />
          <BarChart
            title={t("progress.byTime")}
            note={t("progress.period")}
            bars={charts.times}
          />
        </>
      )}
    </Screen>
  );
}
