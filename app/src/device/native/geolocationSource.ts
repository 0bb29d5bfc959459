import Geolocation, { type GeolocationResponse } from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import type { PositionSource } from '../shared/locationProvider';
import type { Position } from '../types';
import { requestBackgroundLocation } from './backgroundLocation';
import { NativeBackgroundLocation } from './specs/NativeBackgroundLocation';

function convertResponse({
  coords,
  timestamp,
  mocked,
}: GeolocationResponse & { mocked?: boolean }): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: Math.round(timestamp),
    isMocked: mocked ?? false,
  };
}

export function createGeolocationSource(): PositionSource {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    locationProvider: 'android',
    // On iOS, only an SOS uses background location, through NativeBackgroundLocation.
    enableBackgroundLocationUpdates: false,
  });

  return {
    hasNetworkProvider: Platform.OS === 'android',

    requestPosition: ({ isHighAccuracy, timeoutMs, maximumAgeMs }) =>
      new Promise(resolve => {
        Geolocation.getCurrentPosition(
          response => resolve(convertResponse(response)),
          () => resolve(null),
          {
            enableHighAccuracy: isHighAccuracy,
            timeout: timeoutMs,
            maximumAge: maximumAgeMs,
            distanceFilter: 0,
          },
        );
      }),

    startWatcher(isHighAccuracy, listener, onUnavailable) {
      const watchId = Geolocation.watchPosition(
        response => listener(convertResponse(response)),
        error => error.code === error.POSITION_UNAVAILABLE && onUnavailable(),
        { enableHighAccuracy: isHighAccuracy, maximumAge: 0, distanceFilter: 0 },
      );
      const backgroundSubscription = NativeBackgroundLocation?.onPosition(listener);
      requestBackgroundLocation('watcher', true);
      return () => {
        requestBackgroundLocation('watcher', false);
        Geolocation.clearWatch(watchId);
        backgroundSubscription?.remove();
      };
    },
  };
}
