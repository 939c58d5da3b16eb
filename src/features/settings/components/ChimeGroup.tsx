import BellRing from 'lucide-react-native/icons/bell-ring';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, SwitchRow } from '@/design-system';
import { ChimeSoundFields } from './ChimeSoundFields';
import type { SettingsGroupProps } from './SettingsGroupProps';

export function ChimeGroup({ settings, onChange }: SettingsGroupProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ListGroup title={t('settings.chimes.groupTitle')}>
      <SwitchRow
        icon={BellRing}
        title={t('settings.chimes.chimeOn')}
        description={t('settings.chimes.chimeOnDescription')}
        isOn={settings.chimeOn}
        onChange={(chimeOn) => onChange({ chimeOn })}
      />
      {settings.chimeOn && <ChimeSoundFields settings={settings} onChange={onChange} />}
      <SwitchRow
        icon={Hourglass}
        title={t('settings.chimes.warning')}
        description={t('settings.chimes.warningDescription')}
        isOn={settings.warnChime}
        onChange={(warnChime) => onChange({ warnChime })}
      />
    </ListGroup>
  );
}
