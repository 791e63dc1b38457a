import {maxImageBytes} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {FieldErrorText, Field, type FieldProps} from './Field';
import {pickPhoto, type PickedPhoto} from '../../device/media/photoPicker';
import {randomId} from '../../device/system/randomId';
import {Button} from '../ui/Button';
import {Photo} from '../ui/Photo';
import {layout} from '../ui/layout';

const limits = {megabytes: maxImageBytes / 2 ** 20};

interface ButtonProps {
  label: string;
  onPicked: (photo: PickedPhoto) => void;
}

export function PickPhotoButton({label, onPicked}: ButtonProps): ReactElement {
  const {t} = useTranslation();
  const [error, setError] = useState<'tooLarge' | 'unreadable' | null>(null);
  const pick = async (): Promise<void> => {
    try {
      const photo = await pickPhoto();
      if (!photo) return;
      setError(photo.size > maxImageBytes ? 'tooLarge' : null);
      if (photo.size <= maxImageBytes) onPicked({...photo, key: randomId()});
    } catch {
      setError('unreadable');
    }
  };
  return (
    <View style={layout.snug}>
      <Button icon="image" label={label} onPress={pick} />
      {error && <FieldErrorText text={t(`photo.${error}`, limits)} />}
    </View>
  );
}

export function PhotoField(field: FieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Field<PickedPhoto | null> hint={t('photo.hint', limits)} {...field}>
      {({value, onChange}) =>
        value ? (
          <View style={layout.snug}>
            <Photo uri={value.uri} label={field.label} />
            <Button icon="close" label={t('photo.remove')} onPress={() => onChange(null)} />
          </View>
        ) : (
          <PickPhotoButton label={t('photo.add')} onPicked={onChange} />
        )
      }
    </Field>
  );
}
