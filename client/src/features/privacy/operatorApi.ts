import type {Operator} from '@covid-health/domain';

import {api} from '../../api/api';
import {urls} from '../../api/urls';

export const {useOperatorQuery} = api.injectEndpoints({
  endpoints: build => ({
    operator: build.query<Operator, void>({query: () => ({path: urls.operator})}),
  }),
});
