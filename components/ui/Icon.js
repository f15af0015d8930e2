import AlarmClock from "lucide-react-native/icons/alarm-clock";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import BellOff from "lucide-react-native/icons/bell-off";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Compass from "lucide-react-native/icons/compass";
import Copy from "lucide-react-native/icons/copy";
import Droplet from "lucide-react-native/icons/droplet";
import Dumbbell from "lucide-react-native/icons/dumbbell";
import Footprints from "lucide-react-native/icons/footprints";
import Info from "lucide-react-native/icons/info";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import ListChecks from "lucide-react-native/icons/list-checks";
import Lock from "lucide-react-native/icons/lock";
import Minus from "lucide-react-native/icons/minus";
import Moon from "lucide-react-native/icons/moon";
import Pause from "lucide-react-native/icons/pause";
import PencilLine from "lucide-react-native/icons/pencil-line";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Salad from "lucide-react-native/icons/salad";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import Share2 from "lucide-react-native/icons/share-2";
import Smartphone from "lucide-react-native/icons/smartphone";
import Sprout from "lucide-react-native/icons/sprout";
import Star from "lucide-react-native/icons/star";
import Sun from "lucide-react-native/icons/sun";
import Sunrise from "lucide-react-native/icons/sunrise";
import Target from "lucide-react-native/icons/target";
import Trash from "lucide-react-native/icons/trash";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import User from "lucide-react-native/icons/user";
import Waves from "lucide-react-native/icons/waves-horizontal";
import WifiOff from "lucide-react-native/icons/wifi-off";
import X from "lucide-react-native/icons/x";
import { memo } from "react";
import { useLocale, useTheme } from "../../context/ThemeContext.js";

const GLYPHS = {
  account: User,
  add: Plus,
  alarm: AlarmClock,
  back: ChevronLeft,
  calm: Waves,
  check: Check,
  close: X,
  collapse: ChevronUp,
  copy: Copy,
  custom: Star,
  down: ArrowDown,
  edit: PencilLine,
  expand: ChevronDown,
  focus: Target,
  forward: ChevronRight,
  habits: ListChecks,
  hydration: Droplet,
  idea: Lightbulb,
  info: Info,
  lock: Lock,
  minus: Minus,
  movement: Footprints,
  nutrition: Salad,
  offline: WifiOff,
  pause: Pause,
  play: Play,
  quiet: BellOff,
  remove: Trash,
  screen: Smartphone,
  search: Search,
  settings: Settings,
  share: Share2,
  sleep: Moon,
  store: Compass,
  streak: Sprout,
  strength: Dumbbell,
  sync: RefreshCw,
  today: Sun,
  up: ArrowUp,
  wake: Sunrise,
  warning: TriangleAlert,
};
const MIRRORED = { ...GLYPHS, back: ChevronRight, forward: ChevronLeft };
const UNSHRINKING = { flexShrink: 0 };

export default memo(function Icon({ name, color = "text", size = 20 }) {
  const Glyph = (useLocale().isRtl ? MIRRORED : GLYPHS)[name];
  return (
    <Glyph
      aria-hidden
      color={useTheme().colors[color]}
      size={size}
      strokeWidth={1.9}
      style={UNSHRINKING}
    />
  );
});
