import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, SwitchRow } from '@/design-system';
import { AlertsRow } from './AlertsRow';
import type { SettingsGroupProps } from './SettingsGroupProps';

export function TeachingGroup({ settings, onChange }: SettingsGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('settings.teaching.groupTitle')}>
      <SwitchRow
        icon={Hand}
        title={t('settings.teaching.waitForMe')}
        description={t('settings.teaching.waitForMeDescription')}
        isOn={!settings.autoAdvance}
        onChange={(isOn) => onChange({ autoAdvance: !isOn })}
      />
      <AlertsRow settings={settings} onChange={onChange} />
    </ListGroup>
  );
}
