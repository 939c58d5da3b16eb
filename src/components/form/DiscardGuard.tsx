import { type NavigationAction, useIsFocused, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useAppNavigation } from '@/state/navigation';
import { DiscardDialog } from './DiscardDialog';

interface DiscardGuardProps {
  hasUnsavedChanges: boolean;
  /** Read when the screen is about to be removed. Return true after a successful save. */
  canClose: () => boolean;
}

/** Asks before Back, a swipe or Android's back button removes a screen with unsaved changes. */
export function DiscardGuard({
  hasUnsavedChanges,
  canClose,
}: DiscardGuardProps): ReactElement | null {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  // A covered screen is removed only by a later screen that has saved its values.
  const isFocused = useIsFocused();

  usePreventRemove(hasUnsavedChanges && isFocused, ({ data }) => {
    if (canClose()) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
