import { memo } from "react";
import { View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { DOTS_A_YEAR } from "../../constants/limits.js";
import { useLocale, useTheme } from "../../context/ThemeContext.js";
import DotShapes, { CELL } from "./DotShapes.js";

const COLUMNS = 25;
const WIDTH = COLUMNS * CELL;
const HEIGHT = Math.ceil(DOTS_A_YEAR / COLUMNS) * CELL;
// Separate views, because Yoga applies aspectRatio before maxWidth.
const CONTAINER_STYLE = { width: "100%", maxWidth: 520, alignSelf: "center" };
const ASPECT_RATIO_STYLE = { aspectRatio: WIDTH / HEIGHT };

export default memo(function YearGrid({
  dotYear: { states, todayIndex, todayFill },
  testID,
}) {
  const { t, isRtl } = useLocale();
  const { colors } = useTheme();

  const dots = states.map((state, index) => {
    const x = ((index % COLUMNS) + 0.5) * CELL;
    return {
      state,
      x: isRtl ? WIDTH - x : x,
      y: (Math.floor(index / COLUMNS) + 0.5) * CELL,
    };
  });
  const today = dots[todayIndex];
  const isFilling = today && today.state !== "paused";
  const countOf = (wanted) => states.filter((state) => state === wanted).length;
  const summary = t("dots.summary", {
    day: Math.min(todayIndex + 1, DOTS_A_YEAR),
    complete: countOf("complete"),
    partial: countOf("partial"),
    paused: countOf("paused"),
  });

  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={
        today
          ? `${summary} ${t("dots.today", { state: t(`dots.states.${today.state}`) })}`
          : summary
      }
      style={CONTAINER_STYLE}
    >
      <View style={ASPECT_RATIO_STYLE}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <DotShapes
            dots={isFilling ? dots.filter((dot) => dot !== today) : dots}
          />
          {today && (
            <Circle
              testID="today-ring"
              cx={today.x}
              cy={today.y}
              r={5.9}
              fill="none"
              stroke={colors.text}
              strokeWidth={1.5}
            />
          )}
          {isFilling && (
            <Circle
              testID="today-fill"
              cx={today.x}
              cy={today.y}
              r={todayFill && 1.2 + 3.2 * todayFill}
              fill={colors.done}
            />
          )}
        </Svg>
      </View>
    </View>
  );
});
