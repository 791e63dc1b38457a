import {isOpen} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {RegisterTile, Tiles} from './Tiles';
import {Action} from '../../components/Action';
import {ArticleCard} from '../../components/ArticleCard';
import {Badge} from '../../components/Badge';
import {LinkCard} from '../../components/LinkCard';
import {Notice} from '../../components/Notice';
import {RequestCard} from '../../components/RequestCard';
import {Screen} from '../../components/Screen';
import {layout} from '../../components/layout';
import {selectMyTests, selectUnseenIds} from '../../utils/myRequestsSlice';
import {selectArticles, selectDistricts} from '../../utils/referenceSlice';
import type {ScreenProps} from '../../utils/routes';
import {selectUser} from '../../utils/sessionSlice';
import {useSync} from '../../utils/useSync';

export function HomeScreen({navigation}: ScreenProps<'Home'>): ReactElement {
  const {t} = useTranslation();
  const user = useSelector(selectUser);
  const [latestArticle] = useSelector(selectArticles);
  const hasDistricts = useSelector(selectDistricts).length > 0;
  const unseen = useSelector(selectUnseenIds).length;
  const open = useSelector(selectMyTests).filter(({status}) => isOpen('test', status));
  const [nextTest] = open
    .filter(({status}) => status === 'scheduled')
    .sort((one, other) => String(one.slotDate).localeCompare(String(other.slotDate)));
  useSync('articles');
  useSync('districts');
  return (
    <Screen>
      <View style={layout.snug}>
        {latestArticle && <ArticleCard article={latestArticle} />}
        {hasDistricts && user?.role === 'citizen' && !user.homeDistrictId && (
          <Notice tone="info" text={t('home.askDistrict')}>
            <Action
              label={t('home.chooseDistrict')}
              onPress={() => navigation.navigate('Profile')}
            />
          </Notice>
        )}
        <RegisterTile />
        {nextTest && <RequestCard kind="test" record={nextTest} />}
        <LinkCard
          icon="clipboard-list"
          title={t('title.MyRequests')}
          detail={
            open.length > 0 ? t('home.openTests', {count: open.length}) : t('home.myRequestsHint')
          }
          onPress={() => navigation.navigate('MyRequests')}>
          {unseen > 0 && (
            <Badge tone="good" icon="bell" label={t('home.updates', {count: unseen})} />
          )}
        </LinkCard>
      </View>
      <Tiles />
    </Screen>
  );
}
