import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {CodeStep} from './CodeStep';
import {MobileStep, type Challenge} from './MobileStep';
import {Card} from '../../components/Card';
import {LanguageChoice} from '../../components/LanguageChoice';
import {LinkCard} from '../../components/LinkCard';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {Heading, Muted} from '../../components/Words';
import {layout} from '../../components/layout';
import type {ScreenProps} from '../../utils/routes';
import {selectLastUser} from '../../utils/sessionSlice';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const expired = useSelector(selectLastUser) !== null;
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  const [lastMobile, setLastMobile] = useState('');
  const changeNumber = (): void => {
    setLastMobile(challenge?.mobile ?? '');
    setChallenge(null);
  };
  return (
    <Screen>
      <View style={styles.narrow}>
        <LanguageChoice />
        <View style={layout.snug}>
          <Heading variant="headlineSmall">{t('signIn.welcome')}</Heading>
          <Muted variant="bodyLarge">{t('signIn.purpose')}</Muted>
        </View>
        {expired && <Notice tone="warning" spoken text={t('signIn.expired')} />}
        <Card>
          <View style={layout.stack}>
            {challenge ? (
              <CodeStep challenge={challenge} onBack={changeNumber} />
            ) : (
              <MobileStep startMobile={lastMobile} onSent={setChallenge} />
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
