import type {NotificationTarget} from './notificationTypes';

type Handler = (target: NotificationTarget) => void;

// One tap that starts the app is reported both as an event and as the initial notification.
const tappedIds = new Set<string>();
let waiting: NotificationTarget[] = [];
let currentHandler: Handler | null = null;

export function recordTap(id: string, target: NotificationTarget): void {
  if (tappedIds.has(id)) return;
  tappedIds.add(id);
  if (currentHandler) currentHandler(target);
  else waiting.push(target);
}

export function onTap(handler: Handler): () => void {
  currentHandler = handler;
  for (const target of waiting.splice(0)) handler(target);
  return () => {
    if (currentHandler === handler) currentHandler = null;
  };
}

export function forgetTaps(): void {
  tappedIds.clear();
  waiting = [];
}
