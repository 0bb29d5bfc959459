import type { ReactElement } from 'react';
import { Avatar, IconBadge } from '@components/common';

export function MemberAvatar({ fullName }: { fullName: string | null }): ReactElement {
  return fullName ? <Avatar name={fullName} /> : <IconBadge icon="email-outline" />;
}
