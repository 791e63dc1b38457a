import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {ConfirmDialog} from '../../components/ui/Sheet';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';

interface Choices {
  onConfirm: () => void;
  onClose: () => void;
}

export function DiscardDialog({onConfirm, onClose}: Choices): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      title={t('form.discardTitle')}
      text={t('form.discardText')}
      keepLabel={t('form.keepEditing')}
      confirm={{
        label: t('form.discard'),
        onPress: () => {
          onClose();
          onConfirm();
        },
      }}
      onClose={onClose}
    />
  );
}

export function StartOverButton({
  variant,
  onConfirm,
}: Pick<Choices, 'onConfirm'> & {variant: 'text' | 'outlined'}): ReactElement {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant={variant} label={t('form.startOver')} onPress={() => setAsking(true)} />
      {asking && <DiscardDialog onConfirm={onConfirm} onClose={() => setAsking(false)} />}
    </>
  );
}

export function StartOver({
  resumed,
  onConfirm,
}: Pick<Choices, 'onConfirm'> & {resumed: boolean}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={layout.row}>
      <Muted style={layout.fill}>{t(resumed ? 'form.resumed' : 'form.kept')}</Muted>
      <StartOverButton variant="text" onConfirm={onConfirm} />
    </View>
  );
}
