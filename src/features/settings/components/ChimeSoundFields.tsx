import { useMutation } from '@tanstack/react-query';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ErrorNotice, IconButton, Row, SelectField, sizes, spacing, Stack } from '@/design-system';
import { CHIME_SOUNDS, type Settings } from '@/domain/settings';
import { useServices } from '@/services/ServicesContext';
import type { SettingsGroupProps } from './SettingsGroupProps';
import { VolumeSlider } from './VolumeSlider';

type ChimeSettings = Pick<Settings, 'chimeSound' | 'chimeVolume'>;

/** The chime's sound and volume. Each change plays the result. */
export function ChimeSoundFields({ settings, onChange }: SettingsGroupProps): ReactElement {
  const { t } = useTranslation();
  const { chimePlayer } = useServices();
  const preview = useMutation({
    mutationFn: ({ chimeSound, chimeVolume }: ChimeSettings) =>
      chimePlayer.play(chimeSound, chimeVolume),
  });

  function changeChime(changes: Partial<ChimeSettings>): void {
    onChange(changes);
    preview.mutate({ ...settings, ...changes });
  }

  return (
    <Stack gap="md" style={styles.fields}>
      <Row gap="md" align="flex-end">
        <Stack grow>
          <SelectField
            label={t('settings.chimes.sound')}
            options={CHIME_SOUNDS.map((value) => ({
              value,
              label: t(`settings.chimes.sounds.${value}`),
            }))}
            value={settings.chimeSound}
            onChange={(chimeSound) => changeChime({ chimeSound })}
          />
        </Stack>
        <IconButton
          icon={Play}
          label={t('settings.chimes.preview')}
          variant="primary"
          size={sizes.input}
          onPress={() => preview.mutate(settings)}
        />
      </Row>
      {preview.isError && <ErrorNotice message={t('settings.chimes.previewFailed')} />}
      <VolumeSlider
        volume={settings.chimeVolume}
        onChange={(chimeVolume) => changeChime({ chimeVolume })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  fields: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
