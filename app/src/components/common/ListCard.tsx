import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useHasLargeText } from '@hooks/useFontScale';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row, rowLayout } from './Stack';
import { StatusPill, type Status } from './StatusPill';

export type ListRowProps = {
  title: string;
  /** A larger title that is never truncated. */
  isProminent?: boolean;
  subtitle?: string | null;
  /** A third line, which a long subtitle does not push out. */
  footnote?: string;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an avatar or a photo. */
  leading?: ReactNode;
  status?: Status;
  /** An amount or a button, which is placed like the status. */
  accessory?: ReactNode;
  /** An icon or a switch, which stays at the end of the row. */
  trailing?: ReactNode;
};

/** `status` is compared by value, because a screen builds it at each render. */
function areRowPropsEqual(previous: ListRowProps, next: ListRowProps): boolean {
  return (
    shallowEqual(previous.status, next.status) &&
    shallowEqual({ ...previous, status: null }, { ...next, status: null })
  );
}

/** One element for all rows, which keeps their props equal between renders. */
export const rowChevron = <Icon name="chevron-right" />;

/** The parent lays these out with `rowLayout`, which saves a view in each row. */
export const ListRowCells = memo(function ListRowCells({
  title,
  isProminent,
  subtitle,
  footnote,
  icon,
  tone,
  leading,
  status,
  accessory,
  trailing,
}: ListRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const lineLimit = hasLargeText ? 6 : 3;
  // Beside large text, an accessory would leave room for little more than a word.
  const isAccessoryBelow = hasLargeText || isProminent;
  const shownAccessory = status ? <StatusPill {...status} /> : accessory;

  return (
    <>
      {leading ?? (icon ? <IconBadge icon={icon} tone={tone} /> : null)}
      <Column gap={1} fill>
        <AppText
          variant={isProminent ? 'button' : 'rowTitle'}
          numberOfLines={isProminent ? undefined : lineLimit}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary" numberOfLines={lineLimit}>
            {subtitle}
          </AppText>
        ) : null}
        {footnote ? (
          <AppText variant="strongCaption" tone="secondary">
            {footnote}
          </AppText>
        ) : null}
        {isAccessoryBelow && shownAccessory ? (
          <Row style={styles.accessoryRow}>{shownAccessory}</Row>
        ) : null}
      </Column>
      {!isAccessoryBelow && shownAccessory}
      {trailing}
    </>
  );
}, areRowPropsEqual);

export function ListRow(props: ListRowProps): ReactElement {
  return (
    <Row>
      <ListRowCells {...props} />
    </Row>
  );
}

type ListCardProps = ListRowProps & { onPress?: () => void; edgeTone?: Tone; children?: ReactNode };

export function ListCard({ onPress, edgeTone, children, ...row }: ListCardProps): ReactElement {
  const chevron = onPress && !row.status && !row.accessory && rowChevron;
  const cells = <ListRowCells {...row} trailing={row.trailing ?? chevron} />;
  return (
    <Card onPress={onPress} edgeTone={edgeTone} style={!children && rowLayout}>
      {children ? <Row>{cells}</Row> : cells}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ accessoryRow: { marginTop: 4 } });
