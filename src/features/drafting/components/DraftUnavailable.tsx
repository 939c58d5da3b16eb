import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ErrorNotice, Hint, ScreenScrollView } from '@/design-system';

interface DraftUnavailableProps {
  /** Whether the lesson is stored and has segments, so that there is nothing blank to create. */
  hasPlan: boolean;
  hasSaveFailed: boolean;
  onOpenLesson: () => void;
  onUseTemplate: () => void;
}

export function DraftUnavailable({
  hasPlan,
  hasSaveFailed,
  onOpenLesson,
  onUseTemplate,
}: DraftUnavailableProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <EmptyState
        icon={Smartphone}
        title={t('analysis.model.unavailable')}
        message={t('drafting.unavailable.message')}
      >
        {hasSaveFailed && <ErrorNotice message={t('common.errors.saveFailed')} />}
        <Button
          label={t(hasPlan ? 'drafting.unavailable.backToLesson' : 'lessons.form.createBlank')}
          onPress={onOpenLesson}
        />
        <Button
          label={t('planning.empty.template')}
          icon={LayoutTemplate}
          variant="secondary"
          onPress={onUseTemplate}
        />
      </EmptyState>
      <Hint text={t('analysis.model.supportedPhones')} isCentered />
    </ScreenScrollView>
  );
}
