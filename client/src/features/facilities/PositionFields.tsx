import {splitPosition} from '@covid-health/domain';
import {useEffect, type ReactElement} from 'react';
import {useFormContext, type UseFormSetValue, type FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {useRecheck} from './useRecheck';
import {TextField} from '../../components/form/TextField';
import {Button} from '../../components/ui/Button';
import {useToast} from '../../components/ui/Toast';
import {currentPosition} from '../../device/location/location';

function setPosition(
  setValue: UseFormSetValue<FieldValues>,
  {lat, lng}: {lat: string; lng: string},
): void {
  setValue('lat', lat, {shouldDirty: true});
  setValue('lng', lng, {shouldDirty: true, shouldValidate: true});
}

export function PositionFields(): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const {setValue, watch} = useFormContext();
  useRecheck('lat', 'lng');

  useEffect(() => {
    const before = {lat: '', lng: ''};
    return watch((values, {name}) => {
      if (name !== 'lat' && name !== 'lng') return;
      const text = String(values[name]);
      // A pair that is being typed is left whole until Save, or its last digits would go astray.
      const isKeystroke = text.slice(0, -1) === before[name] || text === before[name].slice(0, -1);
      before[name] = text;
      const pasted = !isKeystroke && splitPosition(text);
      if (pasted) setPosition(setValue, pasted);
    }).unsubscribe;
  }, [setValue, watch]);

  const fillFromDevice = async (): Promise<void> => {
    const position = await currentPosition();
    if (!position) return toast.show(t('manage.noPosition'));
    setPosition(setValue, {lat: position.lat.toFixed(6), lng: position.lng.toFixed(6)});
  };
  return (
    <>
      <TextField
        name="lat"
        label={t('field.lat')}
        hint={t('manage.positionHint')}
        inputType="decimal"
      />
      <TextField name="lng" label={t('field.lng')} inputType="decimal" />
      <Button icon="map-marker" label={t('manage.useMyPosition')} onPress={fillFromDevice} />
    </>
  );
}
