import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Text } from '@/design-system';
import { UDL_CITATION } from '@/domain/udl';

export function GuidelinesAttribution(): ReactElement {
  const { t } = useTranslation();
  const paragraphs = [
    t('guidelines.attribution.authorship'),
    `${t('guidelines.attribution.terminology')} ${t('common.castDisclaimer')}`,
    UDL_CITATION,
  ];
  return (
    <Card background="surfaceMuted" gap="sm">
      <Text variant="label" role="heading">
        {t('guidelines.attribution.title')}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="caption" color="textSecondary">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
