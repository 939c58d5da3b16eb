import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon, radii, spacing, Stack, Text, useTheme } from '@/design-system';

interface SwipeToDeleteProps {
  /** Called when a swipe completes. The row closes again, because deleting needs confirmation. */
  onSwipe: () => void;
  children: ReactNode;
}

export function SwipeToDelete({ onSwipe, children }: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);
  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableWillOpen={() => {
        swipeableRef.current?.close();
        onSwipe();
      }}
      renderRightActions={() => (
        <Stack
          aria-hidden
          align="center"
          justify="center"
          style={[styles.action, { backgroundColor: colors.dangerContainer }]}
        >
          <Icon icon={Trash} color="dangerText" />
          <Text variant="label" color="dangerText">
            {t('common.delete')}
          </Text>
        </Stack>
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  action: { minWidth: 88, marginLeft: spacing.sm, borderRadius: radii.card },
});
