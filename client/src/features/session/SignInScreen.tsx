import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {CodeStep} from './CodeStep';
import {MobileStep, type Challenge} from './MobileStep';
import {selectLastUser} from './sessionSlice';
import {Card} from '../../components/ui/Card';
import {LinkCard} from '../../components/ui/LinkCard';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {Heading, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import type {ScreenProps} from '../navigation/routes';
import {LanguagePicker} from '../settings/LanguagePicker';

export function SignInScreen({navigation}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const expired = useAppSelector(selectLastUser) !== null;
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  const [lastMobile, setLastMobile] = useState('');
  const changeNumber = (): void => {
    setLastMobile(challenge?.mobile ?? '');
    setChallenge(null);
  };
  return (
    <Screen>
      <View style={styles.narrow}>
        <LanguagePicker />
        <View style={layout.snug}>
          <Heading variant="headlineSmall">{t('signIn.welcome')}</Heading>
          <Muted variant="bodyLarge">{t('signIn.purpose')}</Muted>
        </View>
        {expired && <Notice tone="warning" live text={t('signIn.expired')} />}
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
