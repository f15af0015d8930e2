import Row from "./Row.js";
import Tick from "./Tick.js";

export default function CheckRow({ checked, onChange, ...props }) {
  return (
    <Row
      {...props}
      role="checkbox"
      aria-checked={checked}
      leading={<Tick checked={checked} />}
      showsChevron={false}
      onPress={() => onChange(!checked)}
    />
  );
}
