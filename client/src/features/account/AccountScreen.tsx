import {mayDeleteAccount} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {DeleteAccountButton} from './DeleteAccountButton';
import {LinkCard} from '../../components/ui/LinkCard';
import {Screen} from '../../components/ui/Screen';
import {Heading, Muted} from '../../components/ui/Text';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import type {ScreenProps} from '../navigation/routes';
import {selectDistrictName} from '../offlineLists/offlineListsSlice';
import {PrivacyLink} from '../privacy/PrivacyLink';
import {NotificationPrompt} from '../push/NotificationPrompt';
import {SignOutButton} from '../session/SignOutButton';
import {selectUser} from '../session/sessionSlice';
import {LanguagePicker} from '../settings/LanguagePicker';

export function AccountScreen({navigation}: ScreenProps<'Account'>): ReactElement {
  const {t} = useTranslation();
  const user = useAppSelector(selectUser);
  const district = useAppSelector(state => selectDistrictName(state, user?.homeDistrictId));
  return (
    <Screen>
      <LinkCard
        icon="account"
        title={user?.name ?? t('title.Profile')}
        detail={[user?.mobile, district].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('Profile')}
      />
      <View style={layout.snug}>
        <Heading>{t('language.label')}</Heading>
        <LanguagePicker />
      </View>
      <NotificationPrompt />
      <SignOutButton />
      <PrivacyLink />
      {user && mayDeleteAccount(user) ? (
        <DeleteAccountButton />
      ) : (
        <Muted style={layout.centred}>{t('account.staffCannotDelete')}</Muted>
      )}
    </Screen>
  );
}
