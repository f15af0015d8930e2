import Svg, { Circle } from "react-native-svg";
import { MARK_DOTS } from "../../constants/mark.js";
import { useTheme } from "../../context/ThemeContext.js";
import { Line, Text } from "../ui/index.js";

export default function Wordmark() {
  const { colors } = useTheme();
  return (
    <Line gap="lg" wrap>
      <Svg aria-hidden width={60} height={60} viewBox="0 0 60 60">
        {MARK_DOTS.map(({ fill, stroke, ...dot }, index) => (
          <Circle
            key={index}
            {...dot}
            fill={colors[fill] ?? "none"}
            stroke={colors[stroke]}
          />
        ))}
      </Svg>
      <Text variant="title">Dotwell</Text>
    </Line>
  );
}
