import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { Button } from '../buttons/Button';
import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { Column } from './Stack';

export type EmptyStateProps = {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

export function EmptyState({ icon, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Column gap={16} style={styles.container}>
      <IconBadge icon={icon} tone={tone} size={64} />
      <AppText tone="secondary" align="center">
        {message}
      </AppText>
      {action && (
        <Column style={styles.action}>
          <Button variant="navy" {...action} />
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingHorizontal: 24, paddingVertical: 40 },
  action: { minWidth: 220 },
});
