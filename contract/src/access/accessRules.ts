import { foldText } from '../core/text';

/** In order of precedence. */
export const DENIAL_REASONS = [
  'not_found',
  'revoked',
  'denylisted',
  'member_inactive',
  'already_used',
  'expired',
  'not_yet_valid',
  'outside_schedule',
  'access_point_not_allowed',
  'guard_denied',
] as const;
export type DenialReason = (typeof DENIAL_REASONS)[number];

type Instant = Date | string;

/** The state of a pass or a credential that decides an entry. */
type AccessGrant = {
  status: 'active' | 'used' | 'expired' | 'revoked' | 'lost';
  validFrom: Instant | null;
  validTo: Instant | null;
  /** The weekly schedule as UTC intervals, which the server computes. Null admits at any hour. */
  intervals: readonly { start: Instant; end: Instant }[] | null;
  isMemberActive: boolean;
  isDenylisted: boolean;
  isAccessPointAllowed?: boolean;
};

const getTimeMs = (instant: Instant): number => new Date(instant).getTime();

/** The one entry rule of the server and the offline gate. Every bound is inclusive. Null admits. */
export function findDenialReason(grant: AccessGrant, timeMs: number): DenialReason | null {
  const { status, validFrom, validTo, intervals } = grant;
  if (status === 'revoked' || status === 'lost') return 'revoked';
  if (grant.isDenylisted) return 'denylisted';
  if (!grant.isMemberActive) return 'member_inactive';
  if (status === 'used') return 'already_used';
  if (validTo && timeMs > getTimeMs(validTo)) return 'expired';
  if (validFrom && timeMs < getTimeMs(validFrom)) return 'not_yet_valid';
  if (intervals?.every(({ start, end }) => timeMs < getTimeMs(start) || timeMs > getTimeMs(end)))
    return 'outside_schedule';
  return grant.isAccessPointAllowed === false ? 'access_point_not_allowed' : null;
}

export function normalizeVisitorName(name: string): string {
  return foldText(name).normalize();
}

/** Drops letter case, accents and separators, so that `abc-123` equals `ABC 123`. */
export function normalizePlate(plate: string): string {
  return normalizeVisitorName(plate)
    .replace(/[\s.:_·/\u2010-\u2015-]/g, '')
    .toUpperCase();
}

/** Also drops the leading zeros with which readers pad a number. */
function normalizeCardNumber(cardNumber: string): string {
  return normalizePlate(cardNumber).replace(/^0+(?=.)/, '');
}

export function normalizeCredentialValue(kind: 'card' | 'plate', value: string): string {
  return kind === 'card' ? normalizeCardNumber(value) : normalizePlate(value);
}

/** The 26-bit and 34-bit formats both put the facility code above a 16-bit card number. */
export function encodeWiegandNumber({
  facilityCode,
  cardNumber,
}: {
  facilityCode: number;
  cardNumber: number;
}): string {
  return String(facilityCode * 2 ** 16 + cardNumber);
}
