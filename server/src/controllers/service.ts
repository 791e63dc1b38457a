import {healthSchema} from '@covid-health/domain';

import type {Context} from '../context';
import type {Api} from '../http/api';
import {checkHealth} from '../services/checkHealth';

export function serviceRoutes(api: Api, context: Context): void {
  api.get(
    '/health',
    {
      config: {access: 'anyone'},
      schema: {
        summary: "The state's time; 503 while writes cannot succeed",
        response: {200: healthSchema},
      },
    },
    () => checkHealth(context),
  );

  api.get('/openapi.json', {config: {access: 'anyone'}, schema: {summary: 'This reference'}}, () =>
    api.swagger(),
  );
}
