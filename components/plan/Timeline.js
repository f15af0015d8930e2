import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { useLocale, useTheme } from "../../context/ThemeContext.js";
import { groupBy } from "../../utils/common/collections.js";
import { circlePath } from "../../utils/drawing/shapes.js";
import { Line, Text } from "../ui/index.js";

const WIDTH = 316;
const HEIGHT = 14;
const MIDDLE = HEIGHT / 2;
const CROWDED_FROM = 13;

/** A day from waking to bed, with a dot for each slot and a block for wind-down. */
export default function Timeline({ frame: { wake, boundary, bed }, slots }) {
  const { t, format, isRtl } = useLocale();
  const { colors } = useTheme();
  const radius = slots.length < CROWDED_FROM ? 6 : 4;

  function xOf(minute) {
    const x = MIDDLE + ((minute - wake) / (bed - wake)) * (WIDTH - MIDDLE);
    return isRtl ? WIDTH - x : x;
  }

  return (
    <>
      <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Rect
            x={0}
            y={MIDDLE - 2}
            width={WIDTH}
            height={4}
            rx={2}
            fill={colors.inset}
          />
          <Rect
            x={Math.min(xOf(boundary), xOf(bed))}
            y={1}
            width={Math.abs(xOf(bed) - xOf(boundary))}
            height={HEIGHT - 2}
            rx={4}
            fill={colors.sleep}
            opacity={0.4}
          />
          {[...groupBy(slots, ({ category }) => category)].map(
            ([category, group]) => (
              <Path
                key={category}
                d={group
                  .map(({ minute }) => circlePath(xOf(minute), MIDDLE, radius))
                  .join("")}
                fill={colors[category]}
              />
            ),
          )}
        </Svg>
      </View>
      <Line spread wrap gap="xs">
        <Text variant="label" color="muted">
          {t("preview.wake", { time: format.time(wake) })}
        </Text>
        <Text variant="label" color="muted">
          {t("preview.quietFrom", { time: format.time(boundary) })}
        </Text>
      </Line>
    </>
  );
}
