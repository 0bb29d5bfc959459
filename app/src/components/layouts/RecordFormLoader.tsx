import type { ReactNode } from 'react';
import type { QueryState } from '@services/api.hooks';
import { LoadedScreen } from './DetailLayout';

type RecordFormLoaderProps<Data> = {
  /** The title of the loading and failed states. */
  title: string;
  /** Undefined for a new record. */
  id: string | undefined;
  useRecord(
    input: { params: { id: string } },
    options: { enabled: boolean },
  ): QueryState<Data> & { isFetchedAfterMount: boolean };
  children(record: Data | undefined): ReactNode;
};

/**
 * Loads the record that a form edits. A form reads its default values once, so it waits for the
 * server's copy: saving a cached one would revert the changes made since.
 */
export function RecordFormLoader<Data>({
  title,
  id = '',
  useRecord,
  children,
}: RecordFormLoaderProps<Data>): ReactNode {
  const { data, error, refetch, isFetchedAfterMount } = useRecord(
    { params: { id } },
    { enabled: id !== '' },
  );
  if (!id) return children(undefined);

  return (
    <LoadedScreen
      title={title}
      query={{ data: isFetchedAfterMount ? data : undefined, error, refetch }}
    >
      {children}
    </LoadedScreen>
  );
}
