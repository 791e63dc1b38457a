import type {RequestKind} from '@covid-health/domain';
import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {selectUntoldSend, sendForgotten, type DraftName, type Send} from './draftsSlice';
import {Button} from '../../components/ui/Button';
import {Notice} from '../../components/ui/Notice';
import {layout} from '../../components/ui/layout';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import {useAppNavigation} from '../navigation/routes';

const kindsMade: Partial<Record<DraftName, RequestKind>> = {
  test: 'test',
  declaration: 'declaration',
  query: 'ticket',
  complaint: 'ticket',
};

function describe({name, arrival, tries}: Send, t: TFunction): string {
  const ref = arrival?.ref;
  if (ref) return t(kindsMade[name] ? 'form.arrived.request' : 'form.arrived.addition', {ref});
  const values: FieldValues = tries[0] ?? {};
  const title = values.name || values.title || values.question || values.label || values.mobile;
  return title ? t('form.arrived.named', {title}) : t('form.arrived.save');
}

/** Tells of a send that arrived after its form was left or discarded, until that is acknowledged. */
export function ArrivalBanner(): ReactElement | null {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const send = useAppSelector(selectUntoldSend);
  if (!send) return null;
  const kind = kindsMade[send.name];
  const id = send.arrival?.id;
  const dismiss = (): void => void dispatch(sendForgotten(send.key));
  return (
    <View style={[layout.column, styles.banner]}>
      <Notice tone="info" live text={describe(send, t)}>
        <View style={layout.wrap}>
          {kind && id && (
            <Button
              label={t('form.openExisting')}
              onPress={() => {
                dismiss();
                navigation.navigate('Request', {kind, id});
              }}
            />
          )}
          <Button label={t('common.close')} onPress={dismiss} />
        </View>
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {paddingBottom: 8},
});
