import { memo } from "react";
import { useLocale } from "../../context/ThemeContext.js";
import { Line, Text } from "../ui/index.js";
import Dot from "./Dot.js";

export default memo(function DotLegend() {
  const { t } = useLocale();
  return (
    <>
      <Line wrap gap="sm" style={{ justifyContent: "center" }}>
        {["complete", "partial", "empty", "paused"].map((state) => (
          <Line key={state} gap={null}>
            <Dot state={state} />
            <Text variant="label" color="secondary">
              {t(`dots.states.${state}`)}
            </Text>
          </Line>
        ))}
      </Line>
      <Text variant="label" color="muted" centered>
        {t("dots.rule")}
      </Text>
    </>
  );
});
