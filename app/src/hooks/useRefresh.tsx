import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '@theme/useTheme';

/** Refetches when the user returns to the screen, and returns its pull-to-refresh control. */
export function useRefresh(
  refetch: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const wasFocused = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (wasFocused.current) void refetch?.();
      wasFocused.current = true;
    }, [refetch]),
  );

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refetch?.();
    setIsRefreshing(false);
  }

  return (
    refetch && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        tintColor={colors.secondaryText}
      />
    )
  );
}
