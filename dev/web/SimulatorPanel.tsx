import { useEffect, useSyncExternalStore, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { DevicePermission } from '@device/types';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';
import { TEST_EMAIL_DOMAIN, TEST_LOGINS, TEST_PASSWORD } from '../testLogins';
import { CapturedMessages } from './CapturedMessages';
import { CardReader } from './CardReader';
import './simulator.css';

const LARGE_FONT_SCALE = 1.5;

/** About 11 m. */
const GPS_STEP_DEGREES = 0.0001;
const GPS_STEPS = { North: [1, 0], South: [-1, 0], West: [0, -1], East: [0, 1] } as const;

function Checkbox({
  label,
  isChecked,
  onChange,
}: {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}): ReactElement {
  return (
    <label>
      <input
        type="checkbox"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />{' '}
      {label}
    </label>
  );
}

function GpsControls({ simulator }: { simulator: DeviceSimulator }): ReactElement {
  const { position } = simulator.state;
  const positionText = position ? `${position.lat.toFixed(6)}, ${position.lng.toFixed(6)}` : '';

  function applyPosition(form: FormData): void {
    const [lat = NaN, lng = NaN] = String(form.get('position')).split(',').map(parseFloat);
    if (Number.isNaN(lat + lng)) simulator.updateState({ position: null });
    else simulator.setPosition({ lat, lng });
  }

  return (
    <form action={applyPosition}>
      <input
        key={positionText}
        name="position"
        aria-label="Latitude, longitude"
        placeholder="No fix"
        defaultValue={positionText}
      />
      <button>Set</button>
      {position && (
        <div>
          {Object.entries(GPS_STEPS).map(([name, [north, east]]) => (
            <button
              key={name}
              type="button"
              onClick={() =>
                simulator.setPosition({
                  ...position,
                  lat: position.lat + north * GPS_STEP_DEGREES,
                  lng: position.lng + east * GPS_STEP_DEGREES,
                })
              }
            >
              {name}
            </button>
          ))}
          <Checkbox
            label="Report as a mock location"
            isChecked={position.isMocked}
            onChange={isMocked => simulator.setPosition({ ...position, isMocked })}
          />
        </div>
      )}
    </form>
  );
}

function SimulatorPanel({ simulator }: { simulator: DeviceSimulator }): ReactElement {
  const state = useSyncExternalStore(simulator.subscribe, () => simulator.state);
  const isTriggerArmed = state.isAccessibilityServiceOn && state.triggerSettings?.isEnabled;

  // The development server drops the API requests that carry this cookie.
  useEffect(() => {
    document.cookie = `airplaneMode=${state.isAirplaneModeOn}; path=/`;
  }, [state.isAirplaneModeOn]);

  return (
    <details className="simulator" open={innerWidth > 700}>
      <summary>Device simulator</summary>
      <h2>Phone</h2>
      <Checkbox
        label="Airplane mode"
        isChecked={state.isAirplaneModeOn}
        onChange={isAirplaneModeOn => simulator.updateState({ isAirplaneModeOn })}
      />
      <Checkbox
        label="Large text"
        isChecked={state.fontScale !== null}
        onChange={isLarge => {
          simulator.updateState({ fontScale: isLarge ? LARGE_FONT_SCALE : null });
          location.reload();
        }}
      />
      <Checkbox
        label="Accessibility service"
        isChecked={state.isAccessibilityServiceOn}
        onChange={isAccessibilityServiceOn => simulator.updateState({ isAccessibilityServiceOn })}
      />
      <button disabled={!isTriggerArmed} onClick={() => simulator.pressVolumeDown()}>
        Press Volume Down pattern
      </button>
      {!isTriggerArmed && <p>Turn the button on in SOS settings first.</p>}

      <h2>GPS</h2>
      <GpsControls simulator={simulator} />

      <h2>Permissions</h2>
      {Object.entries(state.permissions).map(([permission, status]) => (
        <Checkbox
          key={permission}
          label={permission}
          isChecked={status === 'granted'}
          onChange={isGranted =>
            simulator.setPermission(
              permission as DevicePermission,
              isGranted ? 'granted' : 'blocked',
            )
          }
        />
      ))}

      <h2>Card reader</h2>
      <CardReader />

      <h2>Notification shade</h2>
      {state.notifications.map(({ id, title, body }) => (
        <button key={id} onClick={() => simulator.pressNotification(id)}>
          <b>{title}</b> {body}
        </button>
      ))}

      <h2>Mail and SMS</h2>
      <CapturedMessages />

      <h2>Test logins</h2>
      <p>
        Password: <code>{TEST_PASSWORD}</code>
      </p>
      {Object.entries(TEST_LOGINS).map(([key, { description }]) => (
        <p key={key} title={description}>
          <code>{`${key}@${TEST_EMAIL_DOMAIN}`}</code>
        </p>
      ))}
    </details>
  );
}

export function mountSimulatorPanel(simulator: DeviceSimulator): void {
  createRoot(document.body.appendChild(document.createElement('aside'))).render(
    <SimulatorPanel simulator={simulator} />,
  );
}
