import {isOpen} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {RegisterTile, Tiles} from './Tiles';
import {UpcomingTests} from './UpcomingTests';
import {Badge} from '../../components/ui/Badge';
import {Button} from '../../components/ui/Button';
import {LinkCard} from '../../components/ui/LinkCard';
import {Notice} from '../../components/ui/Notice';
import {Screen} from '../../components/ui/Screen';
import {layout} from '../../components/ui/layout';
import {useAppSelector} from '../../utils/redux';
import {UnconfirmedNotice} from '../account/UnconfirmedNotice';
import {ArticleCard} from '../articles/ArticleCard';
import type {ScreenProps} from '../navigation/routes';
import {selectArticles, selectDistricts} from '../offlineLists/offlineListsSlice';
import {useSync} from '../offlineLists/useSync';
import {selectMyTests, selectUnseenIds} from '../requests/myRequestsSlice';
import {selectUser} from '../session/sessionSlice';

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactElement {
  const {t} = useTranslation();
  const user = useAppSelector(selectUser);
  const [latestArticle] = useAppSelector(selectArticles);
  const hasDistricts = useAppSelector(selectDistricts).length > 0;
  const unseen = useAppSelector(selectUnseenIds).length;
  const open = useAppSelector(selectMyTests).filter(({status}) => isOpen('test', status));
  useSync('articles');
  useSync('districts');
  return (
    <Screen>
      <View style={layout.snug}>
        <UnconfirmedNotice />
        {latestArticle && <ArticleCard article={latestArticle} />}
        <UpcomingTests />
        {hasDistricts && user?.role === 'citizen' && !user.homeDistrictId && (
          <Notice tone="info" text={t('home.askDistrict')}>
            <Button
              label={t('home.chooseDistrict')}
              onPress={() => navigation.navigate('Profile')}
            />
          </Notice>
        )}
        <RegisterTile />
        <LinkCard
          icon="clipboard-list"
          title={t('title.MyRequests')}
          detail={
            open.length > 0 ? t('home.openTests', {count: open.length}) : t('home.myRequestsHint')
          }
          onPress={() => navigation.navigate('MyRequests')}>
          {unseen > 0 && (
            <Badge tone="info" icon="bell" label={t('home.updates', {count: unseen})} />
          )}
        </LinkCard>
      </View>
      <Tiles />
    </Screen>
  );
}
