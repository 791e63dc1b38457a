import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Button} from '../../components/ui/Button';
import {ConfirmDialog} from '../../components/ui/Sheet';
import {Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';

interface Choices {
  /** What discarding means, if more than that the answers are lost. */
  warning?: string;
  onConfirm: () => void;
  onClose: () => void;
}

type ButtonProps = Omit<Choices, 'onClose'> & {disabled?: boolean};

export function DiscardDialog({warning, onConfirm, onClose}: Choices): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmDialog
      title={t('form.discardTitle')}
      text={warning ?? t('form.discardText')}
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
  disabled,
  ...choices
}: ButtonProps & {variant: 'text' | 'outlined'}): ReactElement {
  const {t} = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        disabled={disabled}
        label={t('form.startOver')}
        onPress={() => setAsking(true)}
      />
      {asking && <DiscardDialog {...choices} onClose={() => setAsking(false)} />}
    </>
  );
}

export function StartOver({
  resumed,
  hint,
  ...button
}: ButtonProps & {resumed?: boolean; hint: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={layout.row}>
      <Muted style={layout.fill}>{resumed ? t('form.resumed') : hint}</Muted>
      <StartOverButton variant="text" {...button} />
    </View>
  );
}
