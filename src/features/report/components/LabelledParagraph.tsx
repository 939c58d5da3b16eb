import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/design-system';
import type { LabelledText } from '../formatReport';

export function LabelledParagraph({ label, text }: LabelledText): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption">
      <Text variant="label" color="textSecondary">
        {t('report.fieldLabel', { label })}
      </Text>{' '}
      {text}
    </Text>
  );
}
