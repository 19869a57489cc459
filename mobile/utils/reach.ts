import { pinOf } from '@tallyrun/contract';
import { Linking, Platform } from 'react-native';

const dialled = (phone: string) => phone.replace(/[^+\d]/g, '');

export const callPhone = (phone: string) => Linking.openURL(`tel:${dialled(phone)}`);

export const messagePhone = (phone: string) => Linking.openURL(`sms:${dialled(phone)}`);

interface Destination {
  address?: string;
  lat?: number | null;
  lng?: number | null;
}

/** Opens the device's maps app at the pin, or at the address where there is none. */
export function navigateTo(place: Destination) {
  const pin = pinOf(place);
  const target = encodeURIComponent(pin ? `${pin.lat},${pin.lng}` : (place.address ?? ''));
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${target}`,
      android: `geo:0,0?q=${target}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${target}`,
    }),
  );
}
