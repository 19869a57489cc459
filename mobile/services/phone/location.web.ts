import type { LocationSource, TakeReading } from '../device';

export function locationSource(take: TakeReading): LocationSource {
  let watchId: number | undefined;

  function stop(): void {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
  }

  return {
    // A browser reports only moves. A new watch also confirms a position that has not changed.
    watch() {
      stop();
      watchId = navigator.geolocation.watchPosition(
        ({ coords }) => void take({ lat: coords.latitude, lng: coords.longitude }),
        (error) => void take(error.code === error.PERMISSION_DENIED ? 'off' : 'on'),
        { enableHighAccuracy: true, maximumAge: 10_000 },
      );
    },
    stop,
  };
}
