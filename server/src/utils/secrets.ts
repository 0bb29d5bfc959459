import { hash, randomBytes } from 'node:crypto';

/** 256 random bits, URL-safe. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in hexadecimal, for random secrets. Passwords use Argon2id. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret);
}
