import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getBorderColorStyle } from '@theme/staticStyles';
import { useTheme } from '@theme/useTheme';
import { Touchable } from '../buttons/Touchable';
import { Card } from './Card';
import { IconBadge } from './IconBadge';
import { ListRowCells, rowChevron, type ListRowProps } from './ListCard';
import { rowLayout } from './Stack';

export type MenuRow = ListRowProps & { onPress: () => void };

/** Rows that open other screens, in one card. */
export function MenuGroup({ rows }: { rows: readonly MenuRow[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      {rows.map(({ onPress, icon, tone, ...row }, index) => (
        <Touchable
          key={index}
          onPress={onPress}
          style={[
            rowLayout,
            styles.row,
            index > 0 && styles.divider,
            getBorderColorStyle(colors.border),
          ]}
        >
          <ListRowCells
            leading={icon ? <IconBadge icon={icon} tone={tone} size={36} /> : null}
            trailing={rowChevron}
            {...row}
          />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2, gap: 0 },
  row: { minHeight: 54, paddingVertical: 9 },
  divider: { borderTopWidth: 1 },
});
