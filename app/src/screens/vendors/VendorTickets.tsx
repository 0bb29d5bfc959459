import type { ReactElement } from 'react';
import { Button } from '@components/buttons';
import { Notice, QueryStateView, SectionHeading } from '@components/common';
import { useLocalization } from '@hooks/useLocalization';
import { TicketCard } from '@screens/maintenance/TicketCard';
import { useMaintenanceTickets } from '@services/maintenance.service';

export function VendorTickets({ vendorId }: { vendorId: string }): ReactElement {
  const { t } = useLocalization();
  const query = useMaintenanceTickets({ query: { vendorId, status: 'active', limit: 10 } });
  return (
    <>
      <SectionHeading title={t('vendors.openTickets')} />
      <QueryStateView query={query}>
        {tickets =>
          tickets.length > 0 ? (
            tickets.map(ticket => <TicketCard key={ticket.id} ticket={ticket} />)
          ) : (
            <Notice message={t('vendors.noOpenTickets')} />
          )
        }
      </QueryStateView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('vendors.showMore')}
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
}
