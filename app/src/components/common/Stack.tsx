import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useFontScale } from '@hooks/useFontScale';
import { spacing } from '@theme/layout';
import { createStyleLookup } from '@theme/staticStyles';

/** `fill` takes the remaining space of the parent. */
type StackProps = ViewProps & { gap?: number; fill?: boolean };

const getGapStyle = createStyleLookup([0, 1, 2, 4, 6, ...Object.values(spacing)], gap => ({ gap }));

export function Column({ gap = spacing.gap, fill, style, ...props }: StackProps): ReactElement {
  return <View {...props} style={[getGapStyle(gap), fill && styles.fill, style]} />;
}

export function Row({
  gap = spacing.gap,
  fill,
  wrap,
  style,
  ...props
}: StackProps & { wrap?: boolean }): ReactElement {
  return (
    <View
      {...props}
      style={[getGapStyle(gap), fill && styles.fill, styles.row, wrap && styles.wrap, style]}
    />
  );
}

/** Buttons or fields side by side in equal widths. They wrap when each would get less than `minimumWidth`. */
export function EqualColumns({
  children,
  minimumWidth = 120,
}: {
  children: ReactNode;
  minimumWidth?: number;
}): ReactElement {
  const fontScale = useFontScale();
  return (
    <View style={styles.columns}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map(child => (
          <View
            key={child.key}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: minimumWidth * fontScale }}
          >
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.gap },
});

/** The style of a `Row`, for a card or a control that is one itself. */
export const rowLayout = [styles.row, getGapStyle(spacing.gap)];
