import Input from "./Input.js";
import Labelled from "./Labelled.js";

export default function TextField({ label, hint, error, onChange, ...props }) {
  return (
    <Labelled label={label} hint={hint} error={error}>
      <Input
        {...props}
        label={label}
        invalid={Boolean(error)}
        onChangeText={onChange}
      />
    </Labelled>
  );
}
