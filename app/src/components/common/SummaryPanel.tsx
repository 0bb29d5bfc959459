import type { ReactElement, ReactNode } from 'react';
import { brandColors } from '@theme/colors';
import { AppText } from './AppText';
import { GradientPanel } from './GradientPanel';
import { Column, Row } from './Stack';
import { StatusPill, type Status } from './StatusPill';

type SummaryPanelProps = {
  label: string;
  title?: string;
  subtitle?: string;
  status?: Status;
  children?: ReactNode;
};

/** The navy panel that opens a detail screen. */
export function SummaryPanel({
  label,
  title,
  subtitle,
  status,
  children,
}: SummaryPanelProps): ReactElement {
  return (
    <GradientPanel>
      <Row>
        <Column fill>
          <AppText variant="sectionLabel" color={brandColors.gold}>
            {label}
          </AppText>
        </Column>
        {status && <StatusPill {...status} />}
      </Row>
      {title ? (
        <Column gap={2}>
          <AppText variant="title" color={brandColors.white}>
            {title}
          </AppText>
          {subtitle ? <AppText color={brandColors.paleNavy}>{subtitle}</AppText> : null}
        </Column>
      ) : null}
      {children}
    </GradientPanel>
  );
}
