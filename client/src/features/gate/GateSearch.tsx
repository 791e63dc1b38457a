import {useState, type ReactElement, type RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInput} from 'react-native';

import {IconButton} from '../../components/ui/IconButton';
import {SearchBox} from '../../components/ui/SearchBox';
import {layout} from '../../components/ui/layout';

interface Props {
  input: RefObject<TextInput | null>;
  value: string;
  onChange: (typed: string) => void;
  onRefresh: () => void;
}

/** It opens on the number pad, whose keys are three times the size. */
export function GateSearch({input, value, onChange, onRefresh}: Props): ReactElement {
  const {t} = useTranslation();
  const [numeric, setNumeric] = useState(true);
  const switchKeypad = (): void => {
    setNumeric(!numeric);
    input.current?.focus();
  };
  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <SearchBox ref={input} label={t('gate.search')} {...{numeric, value, onChange}} />
      </View>
      <IconButton
        icon={numeric ? 'alphabetical-variant' : 'dialpad'}
        label={t(numeric ? 'gate.letters' : 'gate.digits')}
        onPress={switchKeypad}
      />
      <IconButton icon="refresh" label={t('common.refresh')} onPress={onRefresh} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -12},
});
