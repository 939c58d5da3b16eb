import Clock from 'lucide-react-native/icons/clock';
import Table from 'lucide-react-native/icons/table';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Hint, ListGroup, ListRow, Stack } from '@/design-system';

const EXAMPLES = [
  { id: 'minutes', icon: Timer },
  { id: 'clock', icon: Clock },
  { id: 'table', icon: Table },
] as const;

export function NotationExamples(): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
      <ListGroup title={t('planImport.examples.title')}>
        {EXAMPLES.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`planImport.examples.${id}.name`)}
            description={t(`planImport.examples.${id}.text`)}
          />
        ))}
      </ListGroup>
      <Hint text={t('planImport.examples.hint')} isCentered />
    </Stack>
  );
}
