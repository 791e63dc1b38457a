import type {Push} from '@covid-health/domain';

export type PushHandler = (push: Push) => Promise<void>;

export interface PushGateway {
  /** Saves the token on the signed-in user. */
  register(token: string): Promise<void>;
  /** Hands over each push in order, until the returned function is called. */
  onMessage(handler: PushHandler): () => void;
}
