import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { IntentTile } from '@/components/IntentTile';
import { Icon, Stack, useTheme } from '@/design-system';
import type { Segment } from '@/domain/lesson';

interface NextTileProps {
  segment: Segment | undefined;
  size: number;
}

/** The next segment's intent, or a flag for the end of the lesson. */
export function NextTile({ segment, size }: NextTileProps): ReactElement {
  const { colors } = useTheme();
  if (segment) return <IntentTile intent={segment.intent} size={size} />;
  return (
    <Stack
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 3, backgroundColor: colors.border }}
    >
      <Icon icon={Flag} size={size / 2} color="textSecondary" />
    </Stack>
  );
}
