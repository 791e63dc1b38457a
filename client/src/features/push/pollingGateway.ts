import type {PushGateway, PushHandler} from './PushGateway';
import type {AppDispatch} from '../../utils/redux';
import {updateAccount} from '../account/accountApi';

export interface PollingGateway extends PushGateway {
  /** Hands a push that came with a poll to every handler. */
  deliver: PushHandler;
}

/** Stands in for a push service: its messages arrive with the polls of the account's requests. */
export function pollingGateway(dispatch: AppDispatch): PollingGateway {
  const handlers = new Set<PushHandler>();
  return {
    register: pushToken => dispatch(updateAccount({pushToken})),
    onMessage: handler => {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    deliver: async push => {
      for (const handler of handlers) await handler(push);
    },
  };
}
