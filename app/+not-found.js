import { DeadEnd } from "../components/shell/index.js";
import { useExits } from "../hooks/common/useExits.js";

export default function NotFound() {
  return <DeadEnd {...useExits()} />;
}
