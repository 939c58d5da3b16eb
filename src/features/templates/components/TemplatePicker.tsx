import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PageTitle, Screen, ScreenScrollView, Stack, Text, TopBar } from '@/design-system';
import { LESSON_TEMPLATES } from '@/domain/templates';
import { formatMinutes } from '@/services/i18n/formatters';
import { useAppNavigation } from '@/state/navigation';
import type { TemplateTarget } from '../templateTarget';
import { TemplateCard } from './TemplateCard';

interface TemplatePickerProps {
  target: TemplateTarget;
}

export function TemplatePicker({ target }: TemplatePickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen isModal>
      <TopBar exitKind="close" onExit={() => navigation.goBack()} />
      <ScreenScrollView>
        <Stack gap="xs">
          <PageTitle
            overline={t('templates.overline', { minutes: formatMinutes(target.targetMinutes) })}
            title={t('templates.title')}
          />
          <Text color="textSecondary">{t('templates.introduction')}</Text>
        </Stack>
        <Stack gap="md">
          {LESSON_TEMPLATES.map((template) => (
            <TemplateCard
              key={template.id}
              template={template}
              targetMinutes={target.targetMinutes}
              onPress={() => navigation.navigate('TemplatePreview', { template, target })}
            />
          ))}
        </Stack>
      </ScreenScrollView>
    </Screen>
  );
}
