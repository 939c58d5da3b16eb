import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '@/design-system';
import { useAppNavigation } from '@/state/navigation';

interface PlanSourcesProps {
  lessonId: string;
}

/** The ways to fill an empty plan at once. */
export function PlanSources({ lessonId }: PlanSourcesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const destination = { lessonId };
  return (
    <ListGroup title={t('planning.empty.title')}>
      <ListRow
        icon={LayoutTemplate}
        title={t('planning.empty.template')}
        description={t('planning.empty.templateDescription')}
        onPress={() => navigation.navigate('Templates', { destination })}
      />
      <ListRow
        icon={ClipboardPaste}
        title={t('planning.empty.paste')}
        description={t('planning.empty.pasteDescription')}
        onPress={() => navigation.navigate('PastePlan', { lessonId })}
      />
      <ListRow
        icon={Sparkles}
        title={t('planning.empty.draftWithAi')}
        description={t('planning.empty.draftWithAiDescription')}
        onPress={() => navigation.navigate('AiDraft', { destination })}
      />
    </ListGroup>
  );
}
