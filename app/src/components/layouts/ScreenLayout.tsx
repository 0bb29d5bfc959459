import type { ReactElement, ReactNode } from 'react';
import { ScreenHeader, type ScreenHeaderProps } from '../headers/ScreenHeader';
import { ScreenFrame } from './ScreenFrame';
import { ScrollContent, type ScrollContentProps } from './ScrollContent';

type ScreenLayoutProps = ScreenHeaderProps & ScrollContentProps & { footer?: ReactNode };

/** The navy header, scrolling content with the standard gap, and an optional fixed footer. */
export function ScreenLayout({
  footer,
  refetch,
  children,
  ...header
}: ScreenLayoutProps): ReactElement {
  return (
    <ScreenFrame header={<ScreenHeader {...header} />} footer={footer}>
      <ScrollContent refetch={refetch}>{children}</ScrollContent>
    </ScreenFrame>
  );
}
