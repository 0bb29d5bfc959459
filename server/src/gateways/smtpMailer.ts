import { createTransport } from 'nodemailer';
import { isLoopbackHost } from '../utils/network';
import type { Mailer } from './types';

const SMTP_TIMEOUT_MS = 15_000;

/** Query parameters of `smtpUrl` are Nodemailer options, and override the defaults here. */
export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const url = new URL(smtpUrl);
  const defaults = {
    requireTLS: !isLoopbackHost(url.hostname),
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  const transport = createTransport(url.href);

  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
