import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, type ColorRole, Icon, Pressable, Row, Text } from '@/design-system';
import type { ReflectionSummary } from '@/domain/lesson';
import { useAppNavigation } from '@/state/navigation';
import { useLessonDocument } from '@/state/useLessonDocument';

interface SummaryCardProps {
  lessonId: string;
  field: keyof ReflectionSummary;
}

const FIELD_COLORS = {
  strengthsSummary: { background: 'successContainer', foreground: 'successText' },
  actionStep: { background: 'primaryContainer', foreground: 'primary' },
} satisfies Record<keyof ReflectionSummary, Record<string, ColorRole>>;

/** The editor shows the whole text. */
const MAX_LINE_COUNT = 8;

/** Shows "What worked" or "My next step", or its prompt while it is empty, and opens its editor. */
export function SummaryCard({ lessonId, field }: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const text = useLessonDocument(lessonId, ({ lesson }) => lesson[field]);
  const { background, foreground } = FIELD_COLORS[field];
  const title = t(`reflection.summary.${field}`);
  const body = text || t(`reflection.summary.${field}Prompt`);
  return (
    <Pressable
      aria-label={t('reflection.summary.cardLabel', { title, body })}
      onPress={() => navigation.navigate('ReflectionSummary', { lessonId, focusedField: field })}
    >
      <Card background={background} gap="xs">
        <Row gap="sm" justify="space-between">
          <Text variant="overline" color={foreground}>
            {title}
          </Text>
          <Icon icon={Pencil} size={16} color={foreground} />
        </Row>
        <Text
          weight={text ? 'bold' : 'regular'}
          color={text ? 'textPrimary' : 'textSecondary'}
          numberOfLines={MAX_LINE_COUNT}
        >
          {body}
        </Text>
      </Card>
    </Pressable>
  );
}
