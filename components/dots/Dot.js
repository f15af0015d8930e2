import { memo } from "react";
import Svg from "react-native-svg";
import DotShapes, { CELL } from "./DotShapes.js";

export default memo(function Dot({ state, size = 20 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${CELL} ${CELL}`}>
      <DotShapes dots={[{ x: CELL / 2, y: CELL / 2, state }]} />
    </Svg>
  );
});
