import type { ReactElement, ReactNode } from 'react';
import { RequestError } from '@services/api.errors';
import type { QueryState } from '@services/api.hooks';
import { QueryStateView } from '../common/QueryStateView';
import type { ScreenHeaderProps } from '../headers/ScreenHeader';
import { ScreenLayout } from './ScreenLayout';

type DetailLayoutProps<Data> = ScreenHeaderProps & {
  query: QueryState<Data>;
  renderFooter?(data: Data): ReactNode;
  children(data: Data): ReactNode;
};

/** A screen that shows the result of one query. */
export function DetailLayout<Data>({
  query,
  headerActions,
  renderFooter,
  children,
  ...header
}: DetailLayoutProps<Data>): ReactElement {
  // After a refusal the query still holds its last result, which must offer no actions.
  const data = query.error instanceof RequestError ? undefined : query.data;
  return (
    <ScreenLayout
      {...header}
      refetch={query.refetch}
      headerActions={data === undefined ? undefined : headerActions}
      footer={data !== undefined && renderFooter?.(data)}
    >
      <QueryStateView query={query}>{children}</QueryStateView>
    </ScreenLayout>
  );
}

type LoadedScreenProps<Data> = Pick<DetailLayoutProps<Data>, 'title' | 'query' | 'children'>;

/** Shows the loading or failed state until `children`, a whole screen, has its data. */
export function LoadedScreen<Data>({ title, query, children }: LoadedScreenProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return (
    <DetailLayout title={title} query={query}>
      {() => null}
    </DetailLayout>
  );
}
