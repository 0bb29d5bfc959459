import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Groups the digits of an international number. Without a country code, the grouping is unknown. */
export function formatPhone(phone: string | null): string | null {
  const parsedPhone = parsePhoneNumberFromString(phone ?? '');
  // The parser drops a trunk prefix, and the digits shown must be the digits that are dialed.
  return parsedPhone?.number === phone ? parsedPhone.formatInternational() : phone;
}
