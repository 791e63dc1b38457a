/** react-native-maps has no web build, and the finder is a list there. */
export const hasMap = false;

export function MapSurface(): null {
  return null;
}
