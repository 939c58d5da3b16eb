import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Hint, SectionHeading, Stack, Text } from '@/design-system';

interface UnusedLinesProps {
  lines: readonly string[];
}

export function UnusedLines({ lines }: UnusedLinesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <SectionHeading title={t('planImport.preview.unusedTitle')} />
      <Hint text={t('planImport.preview.unusedHint')} />
      <Card background="surfaceMuted">
        <Text variant="caption" selectable>
          {lines.join('\n')}
        </Text>
      </Card>
    </Stack>
  );
}
