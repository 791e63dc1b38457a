import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {SignOutButton} from './SignOutButton';
import {LanguageChoice} from '../../components/LanguageChoice';
import {LinkCard} from '../../components/LinkCard';
import {NotifyOffer} from '../../components/NotifyOffer';
import {Screen} from '../../components/Screen';
import {Heading} from '../../components/Words';
import {layout} from '../../components/layout';
import {selectDistrictName} from '../../utils/referenceSlice';
import type {ScreenProps} from '../../utils/routes';
import {selectUser} from '../../utils/sessionSlice';
import type {SharedState} from '../../utils/thunks';

export function AccountScreen({navigation}: ScreenProps<'Account'>): ReactElement {
  const {t} = useTranslation();
  const user = useSelector(selectUser);
  const district = useSelector((state: SharedState) =>
    selectDistrictName(state, user?.homeDistrictId),
  );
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
        <LanguageChoice />
      </View>
      <NotifyOffer />
      <SignOutButton />
    </Screen>
  );
}
