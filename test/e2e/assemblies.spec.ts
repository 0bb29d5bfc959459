import { createTestAssembly } from '../support/assemblies';
import { confirmAction } from '../support/confirmAction';
import {
  createTestMember,
  createTestOrganization,
  createTestUnit,
  expect,
  fillFields,
  findText,
  pressButton,
  test,
} from '../support/e2e';

const getChoice = (page, unitLabel, name) =>
  page.getByRole('radiogroup', { name: `Vote of ${unitLabel}` }).getByRole('radio', { name });

async function castVote(page, unitLabel, name) {
  await getChoice(page, unitLabel, name).click();
  await expect(getChoice(page, unitLabel, name)).toBeChecked();
}

test('acceptance check 10: two owners of one unit store one vote, with the later choice', async ({
  server,
  openApp,
}) => {
  const {
    organization,
    owners: [owner],
    params,
    openVote,
    closeVote,
  } = await createTestAssembly(server, { shares: [null] });
  const path = `/assemblies/${params.id}`;
  const firstPage = await openApp(owner, { path });
  const secondPage = await openApp(
    await createTestMember(organization, 'owner', { unitId: owner.unitId }),
    { path },
  );
  await expect(findText(secondPage, 'Approve the budget')).toBeVisible();
  await openVote();

  await castVote(firstPage, 'A-1', 'Yes');
  await castVote(secondPage, 'A-1', 'No');
  await expect(getChoice(firstPage, 'A-1', 'No')).toBeChecked();

  expect((await closeVote()).result).toEqual({ yes: 0, no: 1, abstain: 0, passed: false });
  await expect(findText(firstPage, 'Not passed')).toBeVisible();
});

test('a chair runs an assembly with a proxy and a paper ballot, and an owner shares the minutes', async ({
  server,
  openApp,
}) => {
  test.slow();
  const organization = await createTestOrganization(server);
  const unitId = await createTestUnit(organization, 'A-1');
  for (const label of ['A-2', 'A-3']) await createTestUnit(organization, label);
  const owner = await createTestMember(organization, 'owner', { unitId });
  const tenant = await createTestMember(organization, 'resident', {
    unitId,
    fullName: 'Eva Marín',
  });

  const chairPage = await openApp(organization.admin, { path: '/assemblies' });
  await pressButton(chairPage, 'New assembly');
  await fillFields(chairPage, { Title: 'Annual assembly', Venue: 'Clubhouse', Agenda: 'Budget' });
  await pressButton(chairPage, 'Schedule and notify owners');
  await pressButton(chairPage, 'Add a motion');
  await fillFields(chairPage, { Motion: 'Repaint the towers' });
  await pressButton(chairPage, 'Two thirds', 'radio');
  await pressButton(chairPage, 'Save');

  const ownerPage = await openApp(owner);
  await pressButton(ownerPage, /^Annual assembly/);
  await pressButton(ownerPage, /Name a proxy/);
  await fillFields(ownerPage, { Search: 'eva' });
  await pressButton(ownerPage, /^Eva Marín/);
  await expect(findText(ownerPage, 'Your proxy is Eva Marín')).toBeVisible();

  const proxyPage = await openApp(tenant);
  await pressButton(proxyPage, /^Annual assembly/);
  await pressButton(proxyPage, 'Confirm attendance');
  await expect(findText(chairPage, '1 of 3 units · 33.33% · 50% needed')).toBeVisible();

  await confirmAction(chairPage, 'Open assembly');
  await confirmAction(chairPage, 'Open vote');
  await castVote(proxyPage, 'A-1', 'Yes');
  await pressButton(chairPage, 'Paper ballots');
  await pressButton(chairPage, /^A-2/);
  await pressButton(chairPage, 'Yes', 'radio');
  await pressButton(chairPage, 'Record ballot');
  await expect(chairPage.getByRole('button', { name: /^A-2.*On paper/ })).toBeVisible();
  await pressButton(chairPage, 'Back');
  await confirmAction(chairPage, 'Close vote');
  await expect(findText(proxyPage, /^Passed$/)).toBeVisible();
  await confirmAction(chairPage, 'Close assembly');

  await pressButton(ownerPage, 'Share minutes');
  await expect(findText(ownerPage, 'Copied')).toBeVisible();
  const minutes = await ownerPage.evaluate(() => navigator.clipboard.readText());
  for (const expectedText of [
    '1. Repaint the towers\n   Passed · Two thirds\n   Yes: 2 units',
    'Paper ballots recorded by the chair: A-2',
    'Quorum reached · 2 of 3 units',
    'A-1: Eva Marín · By proxy',
    'Absent: A-3',
  ])
    expect(minutes).toContain(expectedText);
});
