import { formatCode, INVITE_LIFETIME_DAYS, LANGUAGES, type Language } from '@gatefold/contract';
import * as z from 'zod';
import type { MemberContext } from '../../context';
import type { Mail } from '../../gateways/types';
import { defineJob, type JobQueue } from '../../jobs/defineJob';
import { enqueueJobs } from '../../jobs/enqueueJob';
import { findUserByEmail, getUser } from '../identity/users.repository';
import { getOrganization } from '../organization/organization.repository';
import { buildJoinUrl } from './inviteCodes';
import { findMember } from './members.repository';

type InvitationDetails = { organizationName: string; code: string; url: string };

const mailTemplates: Record<Language, (details: InvitationDetails) => Omit<Mail, 'to'>> = {
  en: ({ organizationName, code, url }) => ({
    subject: `${organizationName} invites you to Gatefold`,
    text: [
      `${organizationName} invites you to join on Gatefold. Open this link, then sign in or create your account:`,
      url,
      'Or choose "Join with an invite code" in the app and enter this code:',
      code,
      `It works once, for ${INVITE_LIFETIME_DAYS} days. If you did not expect it, you can ignore this message.`,
    ].join('\n\n'),
  }),
  es: ({ organizationName, code, url }) => ({
    subject: `${organizationName} te invita a Gatefold`,
    text: [
      `${organizationName} te invita a unirte en Gatefold. Abre este enlace e inicia sesión o crea tu cuenta:`,
      url,
      'También puedes escribir este código de invitación en la aplicación:',
      code,
      `Sirve una sola vez, durante ${INVITE_LIFETIME_DAYS} días. Si no lo esperabas, puedes ignorar este mensaje.`,
    ].join('\n\n'),
  }),
};

/** The job reads the address and code when it runs, so its row holds neither. */
export const invitationMailJob = defineJob({
  type: 'members.invitation_mail',
  queue: 'mail',
  payloadSchema: z.object({
    organizationId: z.string(),
    memberId: z.string(),
    inviterLanguage: z.enum(LANGUAGES),
  }),
  async run({ organizationId, memberId, inviterLanguage }, context) {
    const scope = { database: context.database, organizationId };
    const { email, inviteCode } = (await findMember(scope, memberId)) ?? {};
    if (!email || !inviteCode) return;

    const [recipient, organization] = await Promise.all([
      findUserByEmail(context.database, email),
      getOrganization(scope),
    ]);
    await context.mailer.sendMail({
      to: email,
      ...mailTemplates[recipient?.language ?? inviterLanguage]({
        organizationName: organization.name,
        code: formatCode(inviteCode),
        url: buildJoinUrl(context, inviteCode),
      }),
    });
  },
});

/** Skips the members who have no e-mail address. */
export async function enqueueInvitationMails(
  context: MemberContext,
  members: readonly { id: string; email?: string | null }[],
  queue?: JobQueue,
): Promise<void> {
  const recipients = members.filter(member => member.email);
  if (recipients.length === 0) return;
  const { database, organizationId, userId } = context;
  const { language } = await getUser(database, userId);
  await enqueueJobs(
    context,
    invitationMailJob,
    recipients.map(({ id }) => ({ organizationId, memberId: id, inviterLanguage: language })),
    { queue },
  );
}
