import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { DiscardSheet } from './ConfirmationSheet';

/** While `hasUnsavedInput`, leaving the screen asks first. */
export function DiscardGuard({
  hasUnsavedInput,
}: {
  hasUnsavedInput: boolean;
}): ReactElement | null {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return null;

  return (
    <DiscardSheet
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
