import type { ColorRole } from '@/design-system';
import type { PrincipleId } from '@/domain/udl';

export const PRINCIPLE_COLORS = {
  engagement: 'engagement',
  representation: 'representation',
  action_expression: 'actionExpression',
} as const satisfies Record<PrincipleId, ColorRole>;
