import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '@hooks/useFontScale';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { brandColors } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { radii, TOUCH_TARGET_SIZE } from '@theme/layout';
import { useTheme } from '@theme/useTheme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListCard';

type SwitchFieldProps = FieldBinding<boolean | undefined, boolean> & {
  label: string;
  hint?: string;
  icon?: IconName;
  isDisabled?: boolean;
};

/** A row that toggles as a whole. Place it in a `Card`. */
export function SwitchField({
  label,
  hint,
  icon,
  value = false,
  onChange,
  error,
  isDisabled,
}: SwitchFieldProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      role="switch"
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <ListRow
        title={label}
        subtitle={hint}
        icon={hasLargeText ? undefined : icon}
        trailing={
          <View
            style={[
              styles.track,
              value ? styles.enabledTrack : { backgroundColor: colors.secondaryText },
            ]}
          >
            <View style={styles.thumb} />
          </View>
        }
      />
      {error ? (
        <AppText variant="strongCaption" tone="red">
          {error}
        </AppText>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', gap: 6 },
  track: { width: 48, padding: 3, borderRadius: radii.pill },
  enabledTrack: { alignItems: 'flex-end', backgroundColor: brandColors.green },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: brandColors.white },
});
