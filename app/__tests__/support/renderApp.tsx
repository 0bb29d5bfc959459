import { cleanup, configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { SchematicMap } from '@device/shared/SchematicMap';
import { createAppRuntime } from '@services/createAppRuntime';
import { TestDevice } from '../../../test/support/TestDevice';
import { App } from '../../App';

configure({ asyncUtilTimeout: 60_000 });

const initialMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 800 },
  insets: { top: 44, left: 0, right: 0, bottom: 34 },
};

// Responses of the real server arrive outside `act`, as they do on a phone.
beforeEach(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

const runtimes = [];
afterEach(() => {
  // Unmounting starts the cache's expiry timers, which `stop` then clears.
  cleanup();
  for (const runtime of runtimes.splice(0)) runtime.stop();
});

/** Renders the whole app against the sample server. `prepareRuntime` runs before the first render. */
export async function renderApp(prepareRuntime = async _runtime => undefined) {
  const runtime = createAppRuntime({
    ...new TestDevice(process.env.TEST_SERVER_URL).services,
    MapView: SchematicMap,
    CameraView: View,
    CodeScanner: View,
    DateTimeInput: ({ displayText }) => <Text>{displayText}</Text>,
  });
  runtimes.push(runtime);
  await runtime.ready;
  await prepareRuntime(runtime);
  render(<App runtime={runtime} initialMetrics={initialMetrics} />);
  return runtime;
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
