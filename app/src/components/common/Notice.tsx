import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useHasLargeText } from '@hooks/useFontScale';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { radii, TOUCH_TARGET_SIZE } from '@theme/layout';
import { useTheme } from '@theme/useTheme';
import { Touchable } from '../buttons/Touchable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  navy: 'information-outline',
  gold: 'alert-outline',
  red: 'alert-circle-outline',
  green: 'check-circle-outline',
};

type NoticeProps = {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
};

/** An inline explanation, warning or error. */
export function Notice({
  message,
  tone = 'navy',
  icon = DEFAULT_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const { tint, text } = useTheme().tones[tone];
  const isActionBelow = useHasLargeText();
  return (
    <Row gap={10} wrap={isActionBelow} style={[styles.notice, { backgroundColor: tint }]}>
      <Icon name={icon} size={20} color={text} />
      <AppText
        role={tone === 'red' ? 'alert' : undefined}
        aria-live="polite"
        tone={tone}
        style={styles.message}
      >
        {message}
      </AppText>
      {action && (
        <Touchable
          onPress={action.onPress}
          style={[styles.action, isActionBelow ? styles.actionBelow : styles.actionBeside]}
        >
          <AppText variant="rowTitle" tone={tone} align="right">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, paddingVertical: 10, borderRadius: radii.button },
  message: { flex: 1, fontSize: 13, lineHeight: 18 },
  action: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    marginVertical: -10,
    justifyContent: 'center',
  },
  actionBeside: { maxWidth: '35%' },
  actionBelow: { width: '100%' },
});
