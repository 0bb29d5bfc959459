import type { SmsGateway } from './types';

const SMS_TIMEOUT_MS = 10_000;

/** `sendsmsUrl` carries the credentials and the sender as query parameters. */
export function createKannelSmsGateway(sendsmsUrl: string): SmsGateway {
  return {
    async sendSms({ to, text }) {
      const url = new URL(sendsmsUrl);
      // Without UCS-2 coding, Kannel replaces accented letters with question marks.
      for (const [name, value] of Object.entries({ to, text, coding: '2', charset: 'UTF-8' })) {
        url.searchParams.set(name, value);
      }
      const response = await fetch(url, { signal: AbortSignal.timeout(SMS_TIMEOUT_MS) });
      await response.body?.cancel();
      if (!response.ok) throw new Error(`SMS gateway responded with status ${response.status}`);
    },
  };
}
