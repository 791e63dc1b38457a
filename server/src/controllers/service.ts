import {healthSchema, operatorSchema} from '@covid-health/domain';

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

  api.get(
    '/operator',
    {
      config: {access: 'anyone'},
      schema: {
        summary: 'Who runs this service, for the privacy notice',
        response: {200: operatorSchema},
      },
    },
    () => context.settings.operator,
  );

  api.get('/openapi.json', {config: {access: 'anyone'}, schema: {summary: 'This reference'}}, () =>
    api.swagger(),
  );
}
