import {codeLifeMs} from '@covid-health/domain';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CodeStep} from './CodeStep';
import {MobileStep} from './MobileStep';
import {StandInNotice} from './StandInNotice';
import {selectLastUser} from './sessionSlice';
import {codeAbandoned, selectChallenge} from './signInSlice';
import {Card} from '../../components/ui/Card';
import {LinkCard} from '../../components/ui/LinkCard';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {Heading, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import type {ScreenProps} from '../navigation/routes';
import {LanguagePicker} from '../settings/LanguagePicker';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const expired = useAppSelector(selectLastUser) !== null;
  const dispatch = useAppDispatch();
  const challenge = useAppSelector(selectChallenge);
  const [lastMobile, setLastMobile] = useState('');
  const changeNumber = (): void => {
    setLastMobile(challenge?.mobile ?? '');
    dispatch(codeAbandoned());
  };
  // A step left from before a restart is no use once its code has run out.
  useLayoutEffect(() => {
    if (challenge && Date.now() - challenge.sentAtMs > codeLifeMs) dispatch(codeAbandoned());
  }, [challenge, dispatch]);
  return (
    <Screen>
      <View style={styles.narrow}>
        <LanguagePicker />
        <View style={layout.snug}>
          <Heading variant="headlineSmall">{t('signIn.welcome')}</Heading>
          <Muted variant="bodyLarge">{t('signIn.purpose')}</Muted>
        </View>
        {expired && <Notice tone="warning" live text={t('signIn.expired')} />}
        <StandInNotice />
        <Card>
          <View style={layout.stack}>
            {challenge ? (
              <CodeStep challenge={challenge} onBack={changeNumber} />
            ) : (
              <MobileStep startMobile={lastMobile} />
            )}
          </View>
        </Card>
        <LinkCard
          icon="ambulance"
          title={t('title.Contacts')}
          detail={t('signIn.contactsHint')}
          onPress={() => navigation.navigate('Contacts')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrow: {width: '100%', maxWidth: 460, alignSelf: 'center', gap: 20},
});
