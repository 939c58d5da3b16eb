import type { LucideIconData } from 'lucide-react-native';
import { __iconData as circleDashed } from 'lucide-react-native/icons/circle-dashed';
import { __iconData as coffee } from 'lucide-react-native/icons/coffee';
import { __iconData as flaskConical } from 'lucide-react-native/icons/flask-conical';
import { __iconData as footprints } from 'lucide-react-native/icons/footprints';
import { __iconData as lightbulb } from 'lucide-react-native/icons/lightbulb';
import { __iconData as listChecks } from 'lucide-react-native/icons/list-checks';
import { __iconData as messagesSquare } from 'lucide-react-native/icons/messages-square';
import { __iconData as pencilLine } from 'lucide-react-native/icons/pencil-line';
import { __iconData as presentation } from 'lucide-react-native/icons/presentation';
import { __iconData as rotateCcwClock } from 'lucide-react-native/icons/rotate-ccw-clock';
import { __iconData as zap } from 'lucide-react-native/icons/zap';
import type { Intent } from '@/domain/lesson';

/** The SVG elements of the icons in `getIntentAppearance`. A test keeps the two tables equal. */
export const INTENT_ICON_DATA: Record<Intent | 'none', LucideIconData> = {
  motivate: zap,
  // `history` is an alias of this icon, and exports only the component.
  recall: rotateCcwClock,
  explain: presentation,
  guidedPractice: footprints,
  independentPractice: pencilLine,
  collaborate: messagesSquare,
  explore: flaskConical,
  assess: listChecks,
  reflect: lightbulb,
  transition: coffee,
  none: circleDashed,
};
