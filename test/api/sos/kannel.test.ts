import { createKannelSmsGateway } from '@gatefold/server/gateways/kannelSmsGateway';
import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/api';
import { hasKannel, startKannel } from '../../support/kannel';
import { createSosScenario } from '../../support/sosScenario';

const ORGANIZATION_NAME = 'Residencial Peñón & Jardín';
const EXPECTED_TEXT = `19.43261,-99.13321 SOS María Gómez, A-3, +12025550142, ${ORGANIZATION_NAME}`;

describe.skipIf(!hasKannel)('Kannel', () => {
  let gateway;
  const server = setUpTestServer({ smsGateway: { sendSms: sms => gateway.sendSms(sms) } });

  test.each([
    {
      name: 'concatenation',
      settings: 'max-messages = 4\nconcatenation = true',
      expectedText: EXPECTED_TEXT,
    },
    {
      name: 'the default limit of one part',
      settings: '',
      expectedText: EXPECTED_TEXT.slice(0, 70),
    },
  ])('delivers accents and coordinates intact with $name', async ({ settings, expectedText }) => {
    const kannel = await startKannel(settings);
    gateway = createKannelSmsGateway(kannel.sendsmsUrl);
    const { raiseAlert } = await createSosScenario(server, { name: ORGANIZATION_NAME });
    await raiseAlert({ lat: 19.432608, lng: -99.133209 });
    await expect.poll(kannel.readReceivedText).toBe(expectedText);
  });

  test('rejects when Kannel refuses the credentials, so that the job is retried', async () => {
    const { sendsmsUrl } = await startKannel();
    const refusedGateway = createKannelSmsGateway(
      sendsmsUrl.replace('password=test', 'password=wrong'),
    );
    await expect(refusedGateway.sendSms({ to: '+12025550100', text: 'SOS' })).rejects.toThrow(
      'status 403',
    );
  });
});
