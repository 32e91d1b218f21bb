import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { ArrowsClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowsClockwise';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { CaretDownIcon } from 'phosphor-react-native/src/icons/CaretDown';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { CaretUpIcon } from 'phosphor-react-native/src/icons/CaretUp';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { CreditCardIcon } from 'phosphor-react-native/src/icons/CreditCard';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { FileTextIcon } from 'phosphor-react-native/src/icons/FileText';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { ForkKnifeIcon } from 'phosphor-react-native/src/icons/ForkKnife';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HeartIcon } from 'phosphor-react-native/src/icons/Heart';
import { InfinityIcon } from 'phosphor-react-native/src/icons/Infinity';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import { LockKeyIcon } from 'phosphor-react-native/src/icons/LockKey';
import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { PauseIcon } from 'phosphor-react-native/src/icons/Pause';
import { PencilSimpleIcon } from 'phosphor-react-native/src/icons/PencilSimple';
import { PersonSimpleIcon } from 'phosphor-react-native/src/icons/PersonSimple';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { SlidersHorizontalIcon } from 'phosphor-react-native/src/icons/SlidersHorizontal';
import { SnowflakeIcon } from 'phosphor-react-native/src/icons/Snowflake';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { SquaresFourIcon } from 'phosphor-react-native/src/icons/SquaresFour';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { TreeIcon } from 'phosphor-react-native/src/icons/Tree';
import { UsersIcon } from 'phosphor-react-native/src/icons/Users';
import { VibrateIcon } from 'phosphor-react-native/src/icons/Vibrate';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import type { TintName } from '@/theme/tints';

// Each icon has its own import, because Phosphor's index would bundle all of them.
const ICONS = {
  add: PlusIcon,
  back: CaretLeftIcon,
  bell: BellIcon,
  check: CheckIcon,
  checkCircle: CheckCircleIcon,
  circle: CircleIcon,
  clock: ClockIcon,
  close: XIcon,
  collapse: CaretUpIcon,
  crown: CrownSimpleIcon,
  document: FileTextIcon,
  download: DownloadSimpleIcon,
  edit: PencilSimpleIcon,
  expand: CaretDownIcon,
  filters: SlidersHorizontalIcon,
  flag: FlagIcon,
  food: ForkKnifeIcon,
  forward: CaretRightIcon,
  heart: HeartIcon,
  hidden: EyeSlashIcon,
  history: ReceiptIcon,
  infinity: InfinityIcon,
  info: InfoIcon,
  lock: LockKeyIcon,
  menu: BookOpenIcon,
  noise: SpeakerHighIcon,
  otherPeople: UsersIcon,
  outdoors: TreeIcon,
  packs: SquaresFourIcon,
  pause: PauseIcon,
  payment: CreditCardIcon,
  play: PlayIcon,
  refresh: ArrowsClockwiseIcon,
  screen: DeviceMobileIcon,
  search: MagnifyingGlassIcon,
  settings: GearSixIcon,
  share: ExportIcon,
  snowflake: SnowflakeIcon,
  standing: PersonSimpleIcon,
  star: StarIcon,
  timer: TimerIcon,
  trash: TrashIcon,
  undo: ArrowUUpLeftIcon,
  vibrate: VibrateIcon,
  warning: WarningCircleIcon,
};

export type IconName = keyof typeof ICONS;

export type IconProps = {
  name: IconName;
  size?: number;
  weight?: 'regular' | 'bold' | 'fill' | 'duotone';
  color?: ColorName;
  /** Uses the tint's content colour instead of color. */
  tint?: TintName;
};

export function Icon({
  name,
  size = 20,
  weight = 'bold',
  color = 'onSurface',
  tint,
}: IconProps): ReactElement {
  const { colors, tints } = useAppTheme();
  const Glyph = ICONS[name];
  return (
    <View aria-hidden>
      <Glyph size={size} weight={weight} color={tint ? tints[tint].content : colors[color]} />
    </View>
  );
}
