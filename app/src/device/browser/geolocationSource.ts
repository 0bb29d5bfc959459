import type { PositionSource } from '../shared/locationProvider';
import type { Position } from '../types';

function convertPosition({ coords, timestamp }: GeolocationPosition): Position {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy,
    timestampMs: timestamp,
    isMocked: false,
  };
}

export const geolocationSource: PositionSource = {
  hasNetworkProvider: true,
  requestPosition: ({ isHighAccuracy, timeoutMs, maximumAgeMs }) =>
    new Promise(resolve => {
      const options = {
        enableHighAccuracy: isHighAccuracy,
        timeout: timeoutMs,
        maximumAge: maximumAgeMs,
      };
      navigator.geolocation.getCurrentPosition(
        position => resolve(convertPosition(position)),
        () => resolve(null),
        options,
      );
    }),
  startWatcher(enableHighAccuracy, listener) {
    const watchId = navigator.geolocation.watchPosition(
      position => listener(convertPosition(position)),
      null,
      { enableHighAccuracy },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
