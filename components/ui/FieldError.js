import Text from "./Text.js";

export default function FieldError({ message }) {
  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}
