/** A phone's own keyboard handling already presses whatever has the focus. */
export function pressedBySpaceBar(_onPress: () => void): object {
  return {};
}
