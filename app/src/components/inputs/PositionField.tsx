import { calculateDistanceMeters, SECOND_MS, type Coordinates } from '@gatefold/contract';
import { useState, type ReactElement } from 'react';
import { useDevicePermission } from '@hooks/useDevicePermission';
import { useLocalization } from '@hooks/useLocalization';
import type { FieldBinding } from '@hooks/useSchemaForm';
import { useRuntime } from '@services/RuntimeContext';
import { formatCoordinateText, parseCoordinateText } from '@utils/coordinateText';
import { ActionButton } from '../buttons/ActionButton';
import { MapPanel, type MapPin } from '../common/MapPanel';
import { Notice } from '../common/Notice';
import { Column } from '../common/Stack';
import type { FieldProps } from './FieldFrame';
import { TextField } from './TextField';

const POSITION_OPTIONS = { timeoutMs: 15 * SECOND_MS, maximumAgeMs: 0 };

/** The map frames every pin, so a distant one would zoom it out too far to place a point. */
const REFERENCE_DISTANCE_LIMIT_M = 1000;

type PositionFieldProps = FieldProps &
  FieldBinding<Partial<Coordinates> | undefined, Coordinates> & {
    /** Drawn around the pin. */
    radiusM?: number;
    /** Other points, drawn for orientation. */
    referencePins?: readonly MapPin[];
  };

/**
 * Coordinates from a press on the map, the device's position or pasted text. Text that cannot be
 * parsed gives NaN, which a schema rejects. `error` is that of the form's `lat` or `lng`.
 */
export function PositionField({
  value,
  onChange,
  radiusM,
  referencePins = [],
  error,
  ...field
}: PositionFieldProps): ReactElement {
  const { t } = useLocalization();
  const { locationProvider } = useRuntime().device;
  const { requestPermission } = useDevicePermission('location');
  const [typedText, setTypedText] = useState('');
  const [failure, setFailure] = useState<'denied' | 'unavailable'>();
  const { lat = NaN, lng = NaN } = value ?? {};
  const isValid = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  const typed = parseCoordinateText(typedText);
  const isTyped = !isValid || (typed.lat === lat && typed.lng === lng);
  const pins: readonly MapPin[] = isValid
    ? [
        ...referencePins.filter(
          pin => calculateDistanceMeters(pin, { lat, lng }) <= REFERENCE_DISTANCE_LIMIT_M,
        ),
        { id: 'position', lat, lng, radiusM: radiusM || undefined, tone: 'red' },
      ]
    : referencePins;

  function changePosition(position: Coordinates): void {
    setFailure(undefined);
    onChange({ lat: position.lat, lng: position.lng });
  }

  function handleText(text: string): void {
    setTypedText(text);
    changePosition(parseCoordinateText(text));
  }

  async function readDevicePosition(): Promise<void> {
    const status = await requestPermission();
    if (status !== 'granted' && status !== 'limited') return setFailure('denied');
    const position = await locationProvider.getCurrentPosition(POSITION_OPTIONS);
    if (position) changePosition(position);
    else setFailure('unavailable');
  }

  return (
    <Column>
      <TextField
        hint={t(pins.length > 0 ? 'organization.position.mapHint' : 'organization.position.hint')}
        {...field}
        icon="map-marker-outline"
        autoCorrect={false}
        placeholder={t('organization.position.placeholder')}
        value={isTyped ? typedText : formatCoordinateText({ lat, lng })}
        onChange={handleText}
        error={error && t('organization.position.invalid')}
      />
      <MapPanel
        pins={pins}
        height={200}
        accessibilityLabel={t('organization.position.map')}
        onPressCoordinates={changePosition}
        emptyMessage={t('organization.position.noPin')}
      />
      {failure ? <Notice tone="gold" message={t(`organization.position.${failure}`)} /> : null}
      <ActionButton
        variant="outline"
        isCompact
        icon="crosshairs-gps"
        label={t('organization.position.useMine')}
        onPress={readDevicePosition}
      />
    </Column>
  );
}
