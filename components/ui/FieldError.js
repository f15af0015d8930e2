import Text from "./Text.js";
import { useAnnouncement } from "./useAnnouncement.js";

export default function FieldError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="label" color="danger">
      {message}
    </Text>
  );
}
