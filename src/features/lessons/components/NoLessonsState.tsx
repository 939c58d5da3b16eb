import Lock from 'lucide-react-native/icons/lock';
import Plus from 'lucide-react-native/icons/plus';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppMark } from '@/components/AppMark';
import { Button, EmptyState, Hint, ScreenScrollView, spacing } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';

export function NoLessonsState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<AppMark width={180} />}
        title={t('lessons.list.emptyTitle')}
        message={t('lessons.list.emptyMessage')}
      >
        <Button
          label={t('lessons.list.newLesson')}
          icon={Plus}
          onPress={() => navigation.navigate('NewLesson', { mainAction: 'createBlank' })}
        />
        <Button
          label={t('lessons.list.generateWithAi')}
          icon={Sparkles}
          variant="secondary"
          onPress={() => navigation.navigate('NewLesson', { mainAction: 'generate' })}
        />
        <View style={{ paddingTop: spacing.lg }}>
          <Hint text={t('lessons.list.privacy')} icon={Lock} isCentered />
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}
