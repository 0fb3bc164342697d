// One by one: the package's root would add every icon, 1.9 MB, to the bundle.
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Info from 'lucide-react-native/icons/info';
import Menu from 'lucide-react-native/icons/menu';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import Settings from 'lucide-react-native/icons/settings';
import Signal from 'lucide-react-native/icons/signal';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo from 'lucide-react-native/icons/undo-2';
import Vibrate from 'lucide-react-native/icons/vibrate';
import VibrateOff from 'lucide-react-native/icons/vibrate-off';
import Volume from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from '../theme/ThemeContext';
import type { ColorRole } from '../theme/tokens';

const GLYPHS = {
  alarmClock: AlarmClock,
  arrowDown: ArrowDown,
  arrowLeft: ArrowLeft,
  arrowUp: ArrowUp,
  bell: Bell,
  bellRing: BellRing,
  check: Check,
  chevronRight: ChevronRight,
  cloudOff: CloudOff,
  folderOpen: FolderOpen,
  gripVertical: GripVertical,
  info: Info,
  menu: Menu,
  music: Music,
  pencil: Pencil,
  play: Play,
  plus: Plus,
  search: Search,
  searchX: SearchX,
  settings: Settings,
  signal: Signal,
  square: Square,
  trash: Trash,
  triangleAlert: TriangleAlert,
  undo: Undo,
  vibrate: Vibrate,
  vibrateOff: VibrateOff,
  volume: Volume,
  volumeX: VolumeX,
  wifiOff: WifiOff,
  x: X,
};

export type IconName = keyof typeof GLYPHS;

interface Props {
  name: IconName;
  color?: ColorRole;
  size?: number;
  /** Only for an icon that says something which no text beside it does. */
  label?: string;
}

export function Icon({ name, color = 'muted', size = 20, label }: Props): ReactElement {
  const Glyph = GLYPHS[name];
  const meaning = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };
  return (
    <View {...meaning}>
      <Glyph color={useColors()[color]} size={size} strokeWidth={1.75} />
    </View>
  );
}
