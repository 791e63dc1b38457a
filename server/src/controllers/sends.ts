import {arrivedSendSchema, sendKeyField} from '@covid-health/domain';
import * as z from 'zod';

import type {Context} from '../context';
import type {Api} from '../http/api';
import {readSend} from '../services/sends';

export function sendRoutes(api: Api, {store}: Context): void {
  api.get(
    '/sends/:key',
    {
      config: {access: 'signedIn'},
      schema: {
        summary: 'What my write with this Idempotency-Key made or changed; 404 if none arrived',
        params: z.object({key: sendKeyField}),
        response: {200: arrivedSendSchema},
      },
    },
    ({caller, params}) => readSend(store, caller, params.key),
  );
}
