export interface OtherTabs<Message> {
  tell: (message: Message) => void;
}

/** A phone runs the app once. */
export function connectToOtherTabs<Message>(
  _name: string,
  _onMessage: (message: Message) => void,
): OtherTabs<Message> {
  return {tell: () => undefined};
}
