import type {OtherTabs} from './otherTabs';

export function connectToOtherTabs<Message>(
  name: string,
  onMessage: (message: Message) => void,
): OtherTabs<Message> {
  const channel = new BroadcastChannel(name);
  channel.onmessage = ({data}: MessageEvent<Message>) => onMessage(data);
  return {tell: message => channel.postMessage(message)};
}
