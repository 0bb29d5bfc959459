import type { ReactElement, ReactNode } from 'react';
import type { Tone } from '@theme/colors';
import type { IconName } from '@theme/icons';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Stack';
import { StatusPill, type Status } from './StatusPill';

export type ListRowProps = {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon, for example with an avatar or a photo. */
  leading?: ReactNode;
  status?: Status;
  trailing?: ReactNode;
};

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  status,
  trailing,
}: ListRowProps): ReactElement {
  return (
    <Row>
      {leading ?? (icon ? <IconBadge icon={icon} tone={tone} /> : null)}
      <Column gap={1} fill>
        <AppText variant="rowTitle" numberOfLines={3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {status && <StatusPill {...status} />}
      {trailing}
    </Row>
  );
}

type ListCardProps = ListRowProps & { onPress?: () => void; edgeTone?: Tone; children?: ReactNode };

export function ListCard({ onPress, edgeTone, children, ...row }: ListCardProps): ReactElement {
  const chevron = onPress && !row.status && <Icon name="chevron-right" />;
  return (
    <Card onPress={onPress} edgeTone={edgeTone}>
      <ListRow {...row} trailing={row.trailing ?? chevron} />
      {children}
    </Card>
  );
}
