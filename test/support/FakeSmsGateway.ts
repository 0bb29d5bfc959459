import type { Sms, SmsGateway } from '@gatefold/server/gateways/types';

export class FakeSmsGateway implements SmsGateway {
  readonly sentMessages: Sms[] = [];
  isFailing = false;

  async sendSms(sms: Sms) {
    if (this.isFailing) throw new Error('FakeSmsGateway.isFailing is true');
    this.sentMessages.push(sms);
  }
}
