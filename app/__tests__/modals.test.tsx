import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { pressButton, renderApp } from './support/renderApp';

test('stacked sheets share one native modal, and Android Back closes the top one', async () => {
  await renderApp(({ session }) =>
    session.signIn({ email: 'owner@gatefold.test', password: TEST_PASSWORD }),
  );
  fireEvent.press(await screen.findByRole('tab', { name: /Menu/ }));
  await pressButton(/Profile/);
  await pressButton(/Personal data/);
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Unsaved Name');

  await pressButton('Close');
  await screen.findByText('Discard your changes?');
  expect(screen.queryByLabelText('Full name')).toBeNull();
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
  await screen.findByDisplayValue('Unsaved Name');

  await pressButton('Close');
  await pressButton('Discard');
  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0));
});
