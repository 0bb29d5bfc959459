import type { Coordinates } from '@gatefold/contract';
import type { Ref } from 'react';

export type LocalPhoto = { uri: string };

export type MapMarker = Coordinates & {
  id: string;
  color: string;
  label?: string;
  /** Up to two characters drawn inside the pin, such as a checkpoint number. */
  badge?: string;
  /** Draws a circle: a checkpoint radius or the accuracy of a position. */
  radiusM?: number;
};

/** The map fills its parent and frames all markers. */
export type MapViewProps = {
  markers: readonly MapMarker[];
  path?: readonly Coordinates[];
  onPressCoordinates?: (coordinates: Coordinates) => void;
  accessibilityLabel: string;
  appearance: {
    isDark: boolean;
    backgroundColor: string;
    gridColor: string;
    textColor: string;
    fontFamily: string;
  };
};

export type CameraHandle = { capturePhoto(): Promise<LocalPhoto> };

/** A preview with no controls that fills its parent. The caller obtains the `camera` permission. */
export type CameraViewProps = { ref: Ref<CameraHandle>; onUnavailable: () => void };

/** A preview that fills its parent and reports each QR code that it reads. */
export type CodeScannerProps = { onScan: (text: string) => void; onUnavailable: () => void };

/** The pressable content of a field. It fills its parent, which draws the border. */
export type DateTimeInputProps = {
  mode: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm`, with no time zone. */
  value: string | null;
  onChange: (value: string) => void;
  /** The formatted value or the placeholder, for adapters that do not format it themselves. */
  displayText: string;
  accessibilityLabel: string;
  confirmLabel: string;
  appearance: {
    isDark: boolean;
    backgroundColor: string;
    textColor: string;
    fontFamily: string;
    fontSize: number;
  };
};
