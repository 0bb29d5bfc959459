import { hash, verify } from '@node-rs/argon2';

/** Argon2id with the library's defaults: 19 MiB and two passes. Keyboards differ in Unicode form. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal an account. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password.normalize('NFKC'));
  await hashPassword(password);
  return false;
}
