import type { ReactElement } from 'react';
import { AppText, Column, SummaryPanel, type Status } from '@components/common';
import { useMembership } from '@hooks/useMembership';
import { brandColors } from '@theme/colors';
import { joinDetails } from '@utils/text';

type AmountPanelProps = {
  label: string;
  formattedAmount: string;
  caption: string;
  status?: Status;
};

export function AmountPanel({
  label,
  formattedAmount,
  caption,
  status,
}: AmountPanelProps): ReactElement {
  const { currency } = useMembership().organization;
  return (
    <SummaryPanel label={joinDetails(label, currency)} status={status}>
      <Column gap={2}>
        <AppText variant="display" color={brandColors.white} selectable>
          {formattedAmount}
        </AppText>
        <AppText color={brandColors.paleNavy}>{caption}</AppText>
      </Column>
    </SummaryPanel>
  );
}
