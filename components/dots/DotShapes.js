import { Path } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext.js";
import { groupBy } from "../../utils/common/collections.js";
import {
  circlePath,
  dashPath,
  upperHalfPath,
} from "../../utils/drawing/shapes.js";

/** The side of the square that a dot sits in. */
export const CELL = 14;

const ring = (x, y) => circlePath(x, y, 4.4) + circlePath(x, y, 3.4);

// States differ by shape, so colour is never the only sign.
const SHAPES = {
  complete: { color: "done", draw: (x, y) => circlePath(x, y, 4.4) },
  partial: {
    color: "done",
    draw: (x, y) => circlePath(x, y, 4.4) + upperHalfPath(x, y, 3.4),
  },
  empty: { color: "edge", draw: ring },
  future: { color: "edge", draw: (x, y) => circlePath(x, y, 1.2) },
  paused: { color: "muted", draw: (x, y) => dashPath(x, y, 4) },
};

/** Draws `dots` of { x, y, state } as one path for each state. */
export default function DotShapes({ dots }) {
  const { colors } = useTheme();
  return [...groupBy(dots, ({ state }) => state)].map(([state, group]) => (
    <Path
      key={state}
      testID={`dots-${state}`}
      d={group.map(({ x, y }) => SHAPES[state].draw(x, y)).join("")}
      fill={colors[SHAPES[state].color]}
      fillRule="evenodd"
    />
  ));
}
