import type { Mail, Mailer } from '@gatefold/server/gateways/types';

export class FakeMailer implements Mailer {
  readonly sentMails: Mail[] = [];
  isFailing = false;

  async sendMail(mail: Mail): Promise<void> {
    if (this.isFailing) throw new Error('FakeMailer.isFailing is true');
    this.sentMails.push(mail);
  }

  listMails(recipient: string): Mail[] {
    return this.sentMails.filter(mail => mail.to === recipient);
  }
}
