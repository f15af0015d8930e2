import Line from "./Line.js";
import Text from "./Text.js";

export default function SectionTitle({ title, note, byUser }) {
  return (
    <Line spread wrap gap="xs">
      <Text heading={2} variant="section" byUser={byUser}>
        {title}
      </Text>
      {note && (
        <Text variant="label" color="muted">
          {note}
        </Text>
      )}
    </Line>
  );
}
