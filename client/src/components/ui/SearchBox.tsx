import type {ReactElement, Ref} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';

import {IconButton} from './IconButton';
import {radius, touchTarget} from './layout';
import {Icon} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';

interface Props {
  ref?: Ref<TextInput>;
  label: string;
  /** Shown in the empty box, in place of the label. */
  hint?: string;
  /** Opens a phone's number pad. */
  numeric?: boolean;
  value: string;
  onChange: (text: string) => void;
}

export function SearchBox({ref, label, hint, numeric, value, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors, fonts} = useAppTheme();
  return (
    <View style={[styles.box, {backgroundColor: colors.surface, borderColor: colors.outline}]}>
      <Icon name="magnify" size={22} color={colors.onSurfaceVariant} />
      <TextInput
        ref={ref}
        role="searchbox"
        inputMode={numeric ? 'numeric' : undefined}
        aria-label={label}
        placeholder={hint ?? label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChange}
        maxLength={100}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="search"
        style={[styles.input, fonts.bodyLarge, {color: colors.onSurface}]}
      />
      {value !== '' && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingLeft: 12,
    borderRadius: radius,
    borderWidth: 1,
  },
  input: {flex: 1, minWidth: 0, minHeight: touchTarget, paddingHorizontal: 6, borderRadius: radius},
});
