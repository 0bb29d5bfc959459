import type { Language, NotificationType, SosAlertRecord } from '@gatefold/contract';
import type { OrganizationContext } from '../../context';
import { notifyMembers } from '../notifications/notifications.service';
import type { Audience } from '../notifications/recipients.repository';

const SMS_PHRASES: Record<Language, { noLocation: string; cancelled: string }> = {
  en: { noLocation: 'location unavailable', cancelled: 'SOS CANCELLED' },
  es: { noLocation: 'ubicación no disponible', cancelled: 'SOS CANCELADO' },
};

/** Five decimals resolve about one meter. */
const COORDINATE_DECIMALS = 5;

/** In descending order of importance, because a gateway can cut the text at 70 characters. */
export function buildSmsText(
  { lat, lng, status, memberName, memberPhone, unitLabel }: SosAlertRecord,
  organizationName: string,
  language: Language,
): string {
  const phrases = SMS_PHRASES[language];
  const coordinates =
    lat !== null &&
    lng !== null &&
    `${lat.toFixed(COORDINATE_DECIMALS)},${lng.toFixed(COORDINATE_DECIMALS)}`;
  const details = [
    memberName,
    unitLabel,
    !coordinates && phrases.noLocation,
    memberPhone,
    organizationName,
  ];
  return [
    coordinates,
    status === 'cancelled' ? phrases.cancelled : 'SOS',
    details.filter(Boolean).join(', '),
  ]
    .filter(Boolean)
    .join(' ');
}

/** The default `audience` is every responder but the sender. */
export async function notifyAboutAlert(
  context: OrganizationContext,
  alert: SosAlertRecord,
  type: Extract<NotificationType, `sos.${string}`>,
  {
    id,
    audience = { permission: 'sos:write', exceptMemberId: alert.memberId },
  }: { id?: string; audience?: Audience } = {},
): Promise<void> {
  await notifyMembers(context, audience, {
    id,
    type,
    recordId: alert.id,
    subjectMemberId: alert.memberId,
    params: { sender: [alert.memberName, alert.unitLabel].filter(Boolean).join(' · ') },
  });
}
