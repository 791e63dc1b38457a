import {bedsInput, withCodeAt} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BedFields} from './BedFields';
import {BedFreshness} from './BedSummary';
import {bedValuesOf} from './bedValues';
import {useSaveBedsMutation} from './bedsApi';
import {EditForm} from '../../components/form/EditForm';
import {Heading} from '../../components/ui/Text';
import type {ScreenProps} from '../navigation/routes';
import {ResourceLoader} from '../resources/ResourceLoader';

const someBeds = bedsInput.refine(({beds}) => beds.length > 0, withCodeAt('beds', 'beds_needed'));

export function BedsScreen({route}: ScreenProps<'Beds'>): ReactElement {
  const [saveBeds] = useSaveBedsMutation();
  return (
    <ResourceLoader resource="facilities" id={route.params.id}>
      {({id, name, beds}) => (
        <EditForm
          schema={someBeds}
          defaultValues={{beds: bedValuesOf(beds)}}
          save={body => saveBeds({id, body}).unwrap()}>
          <View>
            <Heading variant="titleLarge">{name}</Heading>
            <BedFreshness beds={beds} />
          </View>
          <BedFields />
        </EditForm>
      )}
    </ResourceLoader>
  );
}
