import type { LucideIcon, LucideIconData } from 'lucide-react-native';
import CircleDashed, {
  __iconData as circleDashedData,
} from 'lucide-react-native/icons/circle-dashed';
import Coffee, { __iconData as coffeeData } from 'lucide-react-native/icons/coffee';
import FlaskConical, {
  __iconData as flaskConicalData,
} from 'lucide-react-native/icons/flask-conical';
import Footprints, { __iconData as footprintsData } from 'lucide-react-native/icons/footprints';
import Lightbulb, { __iconData as lightbulbData } from 'lucide-react-native/icons/lightbulb';
import ListChecks, { __iconData as listChecksData } from 'lucide-react-native/icons/list-checks';
import MessagesSquare, {
  __iconData as messagesSquareData,
} from 'lucide-react-native/icons/messages-square';
import PencilLine, { __iconData as pencilLineData } from 'lucide-react-native/icons/pencil-line';
import Presentation, {
  __iconData as presentationData,
} from 'lucide-react-native/icons/presentation';
import RotateCcwClock, {
  __iconData as rotateCcwClockData,
} from 'lucide-react-native/icons/rotate-ccw-clock';
import Zap, { __iconData as zapData } from 'lucide-react-native/icons/zap';
import { type CategoryColor, categoryColors } from '@/design-system';
import type { Intent } from '@/domain/lesson';

interface IntentAppearance extends CategoryColor {
  icon: LucideIcon;
  /** The icon's SVG elements, for the PDF. */
  iconData: LucideIconData;
}

const INTENT_APPEARANCES: Record<Intent | 'none', IntentAppearance> = {
  motivate: { icon: Zap, iconData: zapData, ...categoryColors.coral },
  recall: { icon: RotateCcwClock, iconData: rotateCcwClockData, ...categoryColors.pink },
  explain: { icon: Presentation, iconData: presentationData, ...categoryColors.blue },
  guidedPractice: { icon: Footprints, iconData: footprintsData, ...categoryColors.teal },
  independentPractice: { icon: PencilLine, iconData: pencilLineData, ...categoryColors.indigo },
  collaborate: { icon: MessagesSquare, iconData: messagesSquareData, ...categoryColors.green },
  explore: { icon: FlaskConical, iconData: flaskConicalData, ...categoryColors.violet },
  assess: { icon: ListChecks, iconData: listChecksData, ...categoryColors.lime },
  reflect: { icon: Lightbulb, iconData: lightbulbData, ...categoryColors.tan },
  transition: { icon: Coffee, iconData: coffeeData, ...categoryColors.grey },
  none: { icon: CircleDashed, iconData: circleDashedData, ...categoryColors.sand },
};

export function getIntentAppearance(intent: Intent | null): IntentAppearance {
  return INTENT_APPEARANCES[intent ?? 'none'];
}
