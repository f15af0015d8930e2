import Column from "./Column.js";
import Line from "./Line.js";
import RoundButton from "./RoundButton.js";
import Text from "./Text.js";

/** Pages through days, months or years. `onStep` is given -1 or 1. */
export default function Stepper({
  title,
  subtitle,
  backLabel,
  forwardLabel,
  canGoBack,
  canGoForward,
  onStep,
}) {
  return (
    <Line>
      <RoundButton
        icon="back"
        label={backLabel}
        disabled={!canGoBack}
        onPress={() => onStep(-1)}
      />
      <Column fill aria-live="polite">
        <Text variant="strong" centered>
          {title}
        </Text>
        {subtitle && (
          <Text variant="label" color="muted" centered>
            {subtitle}
          </Text>
        )}
      </Column>
      <RoundButton
        icon="forward"
        label={forwardLabel}
        disabled={!canGoForward}
        onPress={() => onStep(1)}
      />
    </Line>
  );
}
