import type { LucideIcon } from 'lucide-react-native';
import Brain from 'lucide-react-native/icons/brain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sprout from 'lucide-react-native/icons/sprout';
import Telescope from 'lucide-react-native/icons/telescope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GanttStrip } from '@/components/GanttStrip';
import { Card, Icon, Pressable, radii, Row, spacing, Stack, Text, useTheme } from '@/design-system';
import type { LessonTemplate } from '@/domain/templates';
import { useTemplateSegments } from '../hooks/useTemplateSegments';

interface TemplateCardProps {
  template: LessonTemplate;
  targetMinutes: number;
  onPress: () => void;
}

const TEMPLATE_ICONS: Record<LessonTemplate['id'], LucideIcon> = {
  gradualRelease: Sprout,
  inquiry: Telescope,
  workshop: PencilRuler,
  stations: RefreshCw,
  seminar: MessageCircleQuestionMark,
  retrievalReview: Brain,
};

export function TemplateCard({
  template,
  targetMinutes,
  onPress,
}: TemplateCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const segments = useTemplateSegments(template, targetMinutes);
  const name = t(`templates.lessons.${template.id}.name`);
  const description = t(`templates.lessons.${template.id}.description`);
  return (
    <Pressable aria-label={`${name}, ${description}`} onPress={onPress}>
      <Card gap="md">
        <Row gap="md">
          <View style={[styles.iconTile, { backgroundColor: colors.primaryContainer }]}>
            <Icon icon={TEMPLATE_ICONS[template.id]} size={24} color="primary" />
          </View>
          <Stack grow>
            <Text variant="item">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          </Stack>
          <Icon icon={ChevronRight} size={18} color="textSecondary" />
        </Row>
        <GanttStrip segments={segments} height={34} />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  iconTile: { padding: spacing.md, borderRadius: radii.round },
});
