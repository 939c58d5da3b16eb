import type { LucideIcon } from 'lucide-react-native';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Coffee from 'lucide-react-native/icons/coffee';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Footprints from 'lucide-react-native/icons/footprints';
import History from 'lucide-react-native/icons/history';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Presentation from 'lucide-react-native/icons/presentation';
import Zap from 'lucide-react-native/icons/zap';
import { type CategoryColor, categoryColors } from '@/design-system';
import type { Intent } from '@/domain/lesson';

interface IntentAppearance extends CategoryColor {
  icon: LucideIcon;
}

const INTENT_APPEARANCES: Record<Intent | 'none', IntentAppearance> = {
  motivate: { icon: Zap, ...categoryColors.coral },
  recall: { icon: History, ...categoryColors.pink },
  explain: { icon: Presentation, ...categoryColors.blue },
  guidedPractice: { icon: Footprints, ...categoryColors.teal },
  independentPractice: { icon: PencilLine, ...categoryColors.indigo },
  collaborate: { icon: MessagesSquare, ...categoryColors.green },
  explore: { icon: FlaskConical, ...categoryColors.violet },
  assess: { icon: ListChecks, ...categoryColors.lime },
  reflect: { icon: Lightbulb, ...categoryColors.tan },
  transition: { icon: Coffee, ...categoryColors.grey },
  none: { icon: CircleDashed, ...categoryColors.sand },
};

export function getIntentAppearance(intent: Intent | null): IntentAppearance {
  return INTENT_APPEARANCES[intent ?? 'none'];
}
