import {bedsInput, withCodeAt} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {BedFields} from './BedFields';
import {BedFreshness} from './BedSummary';
import {bedValuesOf, mergeBeds} from './bedValues';
import {useSaveBedsMutation} from './bedsApi';
import {Heading} from '../../components/ui/Text';
import {useAppDispatch} from '../../utils/redux';
import {EditForm} from '../drafts/EditForm';
import type {ScreenProps} from '../navigation/routes';
import {ResourceLoader} from '../resources/ResourceLoader';
import {reloadResource} from '../resources/resourcesApi';

const someBeds = bedsInput.refine(({beds}) => beds.length > 0, withCodeAt('beds', 'beds_needed'));

export function BedsScreen({route}: ScreenProps<'Beds'>): ReactElement {
  const {id} = route.params;
  const dispatch = useAppDispatch();
  const [saveBeds] = useSaveBedsMutation();
  return (
    <ResourceLoader resource="facilities" id={id}>
      {facility => (
        <EditForm
          name={`beds:${id}`}
          schema={someBeds}
          record={facility}
          valuesOf={({beds}) => ({beds: bedValuesOf(beds)})}
          merge={mergeBeds}
          reload={() => dispatch(reloadResource('facilities', id))}
          save={(body, key) => saveBeds({id, key, body}).unwrap()}>
          <View>
            <Heading variant="titleLarge">{facility.name}</Heading>
            <BedFreshness beds={facility.beds} />
          </View>
          <BedFields />
        </EditForm>
      )}
    </ResourceLoader>
  );
}
