import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { appModules } from '@navigation/moduleRegistry';
import { TEST_PASSWORD } from '../../dev/testLogins';
import { renderApp } from './support/renderApp';

const pathsByTemplate = JSON.parse(process.env.TEST_SCREEN_PATHS);

const screens = appModules.flatMap(module =>
  Object.entries(module.screens).map(([name, definition]) => ({ name, ...definition })),
);

/** A phone throws on such a string, and the test renderer does not. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listStringsOutsideText);
  return node && node.type !== 'Text' ? listStringsOutsideText(node.children) : [];
}

test.each(screens)(
  '$name opens from its link and renders its data',
  async ({ name, path, component }) => {
    Linking.getInitialURL.mockResolvedValue(`gatefold://${pathsByTemplate[path]}`);
    const { device, queryClient } = await renderApp(async ({ session, sos }) => {
      await session.signIn({ email: 'admin@gatefold.test', password: TEST_PASSWORD });
      if (name === 'SosActive') await sos.raiseFromScreen('countdown');
    });

    await waitFor(() => {
      expect(
        screen.UNSAFE_queryAllByType(component).length + device.crashReporter.reportedErrors.length,
      ).toBeGreaterThan(0);
      expect(queryClient.isFetching()).toBe(0);
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    });
    expect(device.crashReporter.reportedErrors).toEqual([]);
    expect(
      queryClient
        .getQueryCache()
        .getAll()
        .flatMap(query => query.state.error ?? []),
    ).toEqual([]);
    expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
  },
);
