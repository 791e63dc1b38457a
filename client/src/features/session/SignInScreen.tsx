import {codeLifeMs} from '@covid-health/domain';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CodeStep} from './CodeStep';
import {MobileStep} from './MobileStep';
import {StandInNotice} from './StandInNotice';
import {selectLastUser} from './sessionSlice';
import {codeAbandoned, selectChallenge, selectDeletion} from './signInSlice';
import {Card} from '../../components/ui/Card';
import {LinkCard} from '../../components/ui/LinkCard';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {Body, Heading, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppDispatch, useAppSelector} from '../../utils/redux';
import type {ScreenProps} from '../navigation/routes';
import {PrivacyLink} from '../privacy/PrivacyLink';
import {LanguagePicker} from '../settings/LanguagePicker';

export function SignInScreen({
  navigation,
  route,
}: ScreenProps<'SignIn' | 'DeleteAccount'>): ReactElement {
  const {t} = useTranslation();
  const expired = useAppSelector(selectLastUser) !== null;
  const dispatch = useAppDispatch();
  const challenge = useAppSelector(selectChallenge);
  const deletion = useAppSelector(selectDeletion);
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
        {route.name === 'DeleteAccount' ? (
          <Body>{t('signIn.toDelete')}</Body>
        ) : (
          <View style={layout.snug}>
            <Heading variant="headlineSmall">{t('signIn.welcome')}</Heading>
            <Muted variant="bodyLarge">{t('signIn.purpose')}</Muted>
          </View>
        )}
        {deletion === 'done' && <Notice tone="success" live text={t('signIn.deleted')} />}
        {deletion === 'unsure' && <Notice tone="warning" live text={t('signIn.maybeDeleted')} />}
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
        <PrivacyLink />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  narrow: {width: '100%', maxWidth: 460, alignSelf: 'center', gap: 20},
});
