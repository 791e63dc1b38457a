import {maxImageBytes} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Action} from './Action';
import {FaultText, Field, type FieldProps} from './Field';
import {Photo} from './Photo';
import {layout} from './layout';
import {pickPhoto, type PickedPhoto} from '../device/photoPicker';

interface ButtonProps {
  label: string;
  onPicked: (photo: PickedPhoto) => void;
}

export function PickPhotoButton({label, onPicked}: ButtonProps): ReactElement {
  const {t} = useTranslation();
  const [fault, setFault] = useState<'tooLarge' | 'unreadable' | null>(null);
  const pick = async (): Promise<void> => {
    try {
      const photo = await pickPhoto();
      if (!photo) return;
      setFault(photo.size > maxImageBytes ? 'tooLarge' : null);
      if (photo.size <= maxImageBytes) onPicked(photo);
    } catch {
      setFault('unreadable');
    }
  };
  return (
    <View style={layout.snug}>
      <Action icon="image" label={label} onPress={pick} />
      {fault && <FaultText text={t(`photo.${fault}`)} />}
    </View>
  );
}

export function PhotoField(field: FieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Field<PickedPhoto | null> hint={t('photo.hint')} {...field}>
      {({value, onChange}) =>
        value ? (
          <View style={layout.snug}>
            <Photo uri={value.uri} label={field.label} />
            <Action icon="close" label={t('photo.remove')} onPress={() => onChange(null)} />
          </View>
        ) : (
          <PickPhotoButton label={t('photo.add')} onPicked={onChange} />
        )
      }
    </Field>
  );
}
