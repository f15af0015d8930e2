import Column from "./Column.js";
import FieldError from "./FieldError.js";
import Text from "./Text.js";

export default function Labelled({ label, hint, error, children }) {
  return (
    <Column gap="sm">
      {label && (
        <Text variant="overline" color="muted">
          {label}
        </Text>
      )}
      {children}
      <FieldError message={error} />
      {hint && (
        <Text variant="label" color="muted">
          {hint}
        </Text>
      )}
    </Column>
  );
}
