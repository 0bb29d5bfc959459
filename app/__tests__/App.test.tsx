import { fireEvent, screen } from '@testing-library/react-native';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { pressButton, renderApp } from './support/renderApp';

test('a resident signs in and issues a pass in three taps from Home', async () => {
  const runtime = await renderApp();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'owner@gatefold.test');
  fireEvent.changeText(screen.getByLabelText('Password'), TEST_PASSWORD);
  await pressButton('Sign in');

  await pressButton(/Visitors/);
  await pressButton('New pass');
  const visitorName = `Visitor ${runtime.device.randomSource.createId()}`;
  fireEvent.changeText(await screen.findByLabelText('Visitor name'), visitorName);
  await pressButton('Create pass');

  await screen.findByText('Visitor pass');
  const { items } = await runtime.api.call('listPasses', { query: { search: visitorName } });
  expect(
    await screen.findByText(`${items[0].code.slice(0, 4)} ${items[0].code.slice(4)}`),
  ).toBeOnTheScreen();
  expect(runtime.device.crashReporter.reportedErrors).toEqual([]);
});
