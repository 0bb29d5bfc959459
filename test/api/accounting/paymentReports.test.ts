import { expect, test } from 'vitest';
import { uploadTestPhoto } from '../../../dev/photos';
import { createLedgerFixture } from '../../support/accounting';
import {
  createTestMember,
  createTestOrganization,
  expectError,
  expectFieldError,
  runConcurrently,
  setUpTestServer,
} from '../../support/api';
import { eraseMember } from '../../support/erasure';
import { listInboxItems } from '../../support/notifications';

const server = setUpTestServer();
const confirmation = { status: 'confirmed', description: 'Payment' };

async function createReportFixture() {
  const fixture = await createLedgerFixture(server);
  const photoId = await uploadTestPhoto(fixture.owner, 'receipt');
  const body = {
    unitId: fixture.unitId,
    amount: '40.00',
    date: '2027-02-10',
    reference: 'Ana Ruiz 1',
    photoIds: [photoId],
  };
  const { id } = await fixture.owner.call('createPaymentReport', { body });
  return {
    ...fixture,
    body,
    params: { id },
    reviewReport: review =>
      fixture.accountant.send('reviewPaymentReport', { params: { id }, body: review }),
    getReceiptStatus: async caller =>
      (await caller.send('getPhoto', { params: { id: photoId } })).status,
  };
}

test('a report changes no balance until it is confirmed, and concurrent confirmations post once', async () => {
  const { accountant, owner, body, params, reviewReport, getLedger } = await createReportFixture();
  expect((await owner.send('createPaymentReport', { body: { ...body, ...params } })).status).toBe(
    200,
  );
  expect(await listInboxItems(accountant, 'accounting.')).toMatchObject([
    { type: 'accounting.payment_reported' },
  ]);
  expect(await accountant.call('getLedgerSummary')).toMatchObject({
    collected: '0.00',
    pendingReportCount: 1,
  });

  const responses = await runConcurrently(3, () => reviewReport(confirmation));
  expect(responses.map(response => response.status).sort()).toEqual([200, 409, 409]);
  expect(await getLedger()).toMatchObject({
    balance: '40.00',
    items: [{ date: '2027-02-10', reference: body.reference }],
  });
  expect(await listInboxItems(owner, 'accounting.')).toMatchObject([
    { type: 'accounting.payment_confirmed' },
  ]);
});

test('a confirmation can correct the amount and the date', async () => {
  const { reviewReport, getLedger } = await createReportFixture();
  const corrections = { amount: '35.00', date: '2027-02-11' };
  expect((await reviewReport({ ...confirmation, ...corrections })).body).toMatchObject({
    amount: '40.00',
    confirmedAmount: '35.00',
  });
  expect((await getLedger()).items).toMatchObject([corrections]);
});

test('a rejection tells the reporter the reason, posts nothing and is final', async () => {
  const { owner, params, reviewReport, getLedger } = await createReportFixture();
  await reviewReport({ status: 'rejected', reason: 'Not on the statement' });
  expect(await listInboxItems(owner, 'accounting.')).toMatchObject([
    { params: { reason: 'Not on the statement' } },
  ]);
  expectError(await reviewReport(confirmation), 409, 'payment_report_reviewed');
  expectError(
    await owner.send('withdrawPaymentReport', { params }),
    409,
    'payment_report_reviewed',
  );
  expect((await getLedger()).items).toEqual([]);
});

test('a new occupant, a neighbor and another organization read neither the report nor its receipt', async () => {
  const { organization, accountant, unitIds, params, getReceiptStatus } =
    await createReportFixture();
  const newOccupant = await createTestMember(organization, 'resident', { unitId: unitIds[0] });
  const neighbor = await createTestMember(organization, 'owner', { unitId: unitIds[1] });
  const { admin: foreignAdmin } = await createTestOrganization(server);

  expect(await getReceiptStatus(accountant)).toBe(200);
  for (const caller of [newOccupant, neighbor, foreignAdmin]) {
    expect(
      (await caller.call('listPaymentReports', { query: { unitId: unitIds[0] } })).items,
    ).toEqual([]);
    expectError(await caller.send('getPaymentReport', { params }), 404, 'not_found');
    expectError(await caller.send('withdrawPaymentReport', { params }), 404, 'not_found');
    expect(await getReceiptStatus(caller)).toBe(404);
  }
  expectError(
    await foreignAdmin.send('reviewPaymentReport', { params, body: confirmation }),
    404,
    'not_found',
  );
});

test("rejects a report for a neighbor's unit or a future date", async () => {
  const { owner, unitIds } = await createLedgerFixture(server);
  const sendReport = (unitId, date) =>
    owner.send('createPaymentReport', { body: { unitId, date, amount: '1.00' } });
  expectError(await sendReport(unitIds[1], '2027-03-01'), 404, 'not_found');
  expectFieldError(await sendReport(unitIds[0], '2027-03-02'), 'date', 'payment_date_in_future');
});

test('withdrawing a pending report deletes it and its receipt', async () => {
  const { accountant, owner, params, getReceiptStatus } = await createReportFixture();
  await owner.call('withdrawPaymentReport', { params });
  expect((await accountant.call('listPaymentReports')).items).toEqual([]);
  expect(await getReceiptStatus(owner)).toBe(404);
});

test('erasure deletes the reports and receipts, and keeps the payment without names', async () => {
  const { organization, accountant, owner, reviewReport, getLedger, getReceiptStatus } =
    await createReportFixture();
  const { admin } = organization;
  await reviewReport(confirmation);
  await eraseMember(organization, owner);
  await eraseMember(organization, accountant);

  expect((await admin.call('listPaymentReports')).items).toEqual([]);
  expect(await getReceiptStatus(admin)).toBe(404);
  expect(await getLedger(admin)).toMatchObject({
    balance: '40.00',
    items: [{ reference: null, authorMemberId: accountant.memberId, authorName: null }],
  });
});
