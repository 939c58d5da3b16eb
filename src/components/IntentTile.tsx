import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/design-system';
import type { Intent } from '@/domain/lesson';
import { getIntentAppearance } from './intentAppearance';

interface IntentTileProps {
  intent: Intent | null;
  size?: number;
}

export function IntentTile({ intent, size = 42 }: IntentTileProps): ReactElement {
  const { icon, fill } = getIntentAppearance(intent);
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: fill },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.52)} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
