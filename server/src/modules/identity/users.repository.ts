import type { Updateable } from 'kysely';
import type { Database, Tables } from '../../database/tables';

type UserRow = Tables['users'];

export async function insertUser(database: Database, user: UserRow): Promise<void> {
  await database.insertInto('users').values(user).execute();
}

export function getUser(database: Database, id: string): Promise<UserRow> {
  return database.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

export function findUserByEmail(
  database: Database,
  email: string,
  { isLocking = false } = {},
): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .$if(isLocking, query => query.forUpdate())
    .executeTakeFirst();
}

export async function updateUser(
  database: Database,
  id: string,
  changes: Updateable<UserRow>,
): Promise<void> {
  await database.updateTable('users').set(changes).where('id', '=', id).execute();
}

export function lockUser(database: Database, id: string): Promise<UserRow | undefined> {
  return database
    .selectFrom('users')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
}

export async function deleteUser(database: Database, id: string): Promise<void> {
  await database.deleteFrom('users').where('id', '=', id).execute();
}
