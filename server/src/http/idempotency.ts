import { createId } from '../utils/ids';

type CreateRequest = { body: { id?: string }; setStatus(status: number): void };

/**
 * Makes a create safe to repeat. `create` inserts a row whose primary key is `id`, with all its
 * effects in one transaction, so a repeat fails and rolls back. The stored record is then returned
 * with status 200. `findExisting` must return only a record that this caller may have created.
 */
export async function createIdempotently<Result>(
  request: CreateRequest,
  {
    create,
    findExisting,
  }: { create(id: string): Promise<Result>; findExisting(id: string): Promise<Result | undefined> },
): Promise<Result> {
  const { id } = request.body;
  try {
    return await create(id ?? createId());
  } catch (error) {
    const existing = id === undefined ? undefined : await findExisting(id);
    if (existing === undefined) throw error;
    request.setStatus(200);
    return existing;
  }
}
