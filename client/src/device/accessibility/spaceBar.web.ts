/** Props for a checkbox or radio, which react-native-web presses by Enter alone. */
export function pressedBySpaceBar(onPress: () => void): object {
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
}
