import {openURL} from 'expo-linking';
import {Platform} from 'react-native';

/** Rejects on a device with no dialler. */
export async function dial(digits: string): Promise<void> {
  await openURL(`tel:${digits}`);
}

/** Rejects on a device with no maps app. */
export async function openDirections(place: {
  lat: number;
  lng: number;
  name: string;
}): Promise<void> {
  const point = `${place.lat},${place.lng}`;
  // Android reads the label up to the first bracket.
  const label = encodeURIComponent(place.name.replace(/[()]/g, ''));
  await openURL(
    Platform.OS === 'ios' ? `maps://?daddr=${point}` : `geo:${point}?q=${point}(${label})`,
  );
}
