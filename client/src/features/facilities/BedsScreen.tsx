import {bedsInput, withCodeAt} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BedFields} from './BedFields';
import {bedValuesOf} from './bedValues';
import {BedFreshness} from '../../components/BedSummary';
import {EditForm} from '../../components/EditForm';
import {ManagedRecord} from '../../components/ManagedList';
import {Heading} from '../../components/Words';
import {api} from '../../utils/api';
import type {ScreenProps} from '../../utils/routes';

const {useSaveBedsMutation} = api.injectEndpoints({
  endpoints: build => ({
    saveBeds: build.mutation<unknown, {id: string; body: object}>({
      query: ({id, body}) => ({path: `/facilities/${id}/beds`, method: 'PUT', body}),
      invalidatesTags: ['Managed'],
    }),
  }),
});

const someBeds = bedsInput.refine(({beds}) => beds.length > 0, withCodeAt('beds', 'beds_needed'));

export function BedsScreen({route}: ScreenProps<'Beds'>): ReactElement {
  const [saveBeds] = useSaveBedsMutation();
  return (
    <ManagedRecord resource="facilities" id={route.params.id}>
      {({id, name, beds}) => (
        <EditForm
          schema={someBeds}
          startValues={{beds: bedValuesOf(beds)}}
          save={body => saveBeds({id, body}).unwrap()}>
          <View>
            <Heading variant="titleLarge">{name}</Heading>
            <BedFreshness beds={beds} />
          </View>
          <BedFields />
        </EditForm>
      )}
    </ManagedRecord>
  );
}
