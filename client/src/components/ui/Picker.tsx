import {matchesSearch} from '@covid-health/domain';
import {useDeferredValue, useMemo, useState, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';

import {Card} from './Card';
import {List} from './List';
import {SearchBox} from './SearchBox';
import {Sheet} from './Sheet';
import {EmptyState} from './States';
import {Body, Muted} from './Text';
import {layout, radius, touchTarget} from './layout';
import {Icon} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';

export interface PickerOption {
  id: string;
  name: string;
  detail?: string;
}

export interface PickerProps {
  label: string;
  options: readonly PickerOption[];
  value: string | null | undefined;
  onChange: (id: string) => void;
  /** Offers choosing nothing, under this name. Its id is the empty string. */
  noneLabel?: string;
  /** Shown in the sheet when there is nothing to choose from. */
  empty?: ReactElement;
  /** More about an option, drawn only while its row is in the sheet. */
  renderExtra?: (id: string) => ReactNode;
  invalid?: boolean;
  /** One line, for a row of filters. */
  compact?: boolean;
}

function Entry({
  name,
  detail,
  children,
}: Omit<PickerOption, 'id'> & {children?: ReactNode}): ReactElement {
  return (
    <View style={layout.fill}>
      <Body>{name}</Body>
      {detail ? <Muted>{detail}</Muted> : null}
      {children}
    </View>
  );
}

function PickerSheet({
  label,
  options,
  value,
  onChange,
  empty,
  renderExtra,
  onClose,
}: PickerProps & {onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [search, setSearch] = useState('');
  const settledSearch = useDeferredValue(search);
  const found = useMemo(
    () => options.filter(({name, detail = ''}) => matchesSearch(settledSearch, name, detail)),
    [options, settledSearch],
  );
  const choose = (id: string): void => {
    onChange(id);
    onClose();
  };
  return (
    <Sheet tall title={label} onClose={onClose}>
      <View style={layout.column}>
        <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
      </View>
      <List
        items={found}
        empty={
          (options.length === 0 && empty) || (
            <EmptyState icon="magnify" title={t('common.noMatches')} />
          )
        }
        renderItem={option => (
          <Card onPress={() => choose(option.id)}>
            <View style={layout.row}>
              <Entry name={option.name} detail={option.detail}>
                {renderExtra?.(option.id)}
              </Entry>
              {option.id === (value ?? '') && (
                <Icon name="check" size={22} color={colors.primary} />
              )}
            </View>
          </Card>
        )}
      />
    </Sheet>
  );
}

/** One of a long list, chosen in a searchable sheet. */
export function Picker(props: PickerProps): ReactElement {
  const {label, value, noneLabel, invalid, compact} = props;
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [open, setOpen] = useState(false);
  const options = useMemo(
    () => (noneLabel ? [{id: '', name: noneLabel}, ...props.options] : props.options),
    [noneLabel, props.options],
  );
  const chosen: Omit<PickerOption, 'id'> = options.find(({id}) => id === (value ?? '')) ?? {
    name: t('common.choose'),
  };
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={`${label}: ${chosen.name}`}
        borderless
        onPress={() => setOpen(true)}
        style={[
          styles.button,
          {backgroundColor: colors.surface, borderColor: invalid ? colors.error : colors.outline},
        ]}>
        <View style={[layout.row, styles.content]}>
          {compact ? (
            <Body numberOfLines={1} style={layout.fill}>
              {chosen.name}
            </Body>
          ) : (
            <Entry name={chosen.name} detail={chosen.detail} />
          )}
          <Icon name="menu-down" size={24} color={colors.onSurfaceVariant} />
        </View>
      </TouchableRipple>
      {open && <PickerSheet {...props} options={options} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: radius, borderWidth: 1},
  content: {minHeight: touchTarget, gap: 4, paddingLeft: 14, paddingRight: 6, paddingVertical: 8},
});
