import {requestKinds, type RequestKind} from '@covid-health/domain';
import {createMaterialTopTabNavigator} from '@react-navigation/material-top-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {shallowEqual} from 'react-redux';

import {RequestList} from './RequestList';
import {selectMyList, selectUnseenIds} from './myRequestsSlice';
import {ScreenContainer} from '../../components/ui/Screen';
import {columnWidth, useTextWidth} from '../../components/ui/layout';
import {useAppTheme} from '../../utils/appTheme';
import {useAppSelector, type RootState} from '../../utils/redux';
import type {ScreenProps} from '../navigation/routes';

const Tabs = createMaterialTopTabNavigator<Record<RequestKind, undefined>>();

const threeTabsWidth = 340;

function selectUnseenCounts(state: RootState): number[] {
  const unseen = selectUnseenIds(state);
  return requestKinds.map(
    kind => selectMyList(state, kind).filter(({id}) => unseen.includes(id)).length,
  );
}

export function MyRequestsScreen({route}: ScreenProps<'MyRequests'>): ReactElement {
  const {t} = useTranslation();
  const {colors, fonts} = useAppTheme();
  const unseenCounts = useAppSelector(selectUnseenCounts, shallowEqual);
  const cramped = useTextWidth() < threeTabsWidth;
  return (
    <ScreenContainer>
      <Tabs.Navigator
        initialRouteName={
          route.params?.kind ?? requestKinds.find((_, index) => unseenCounts[index])
        }
        backBehavior="none"
        style={styles.tabs}
        screenOptions={{
          lazy: true,
          tabBarActiveTintColor: colors.primary,
          tabBarInactiveTintColor: colors.onSurfaceVariant,
          tabBarLabelStyle: fonts.labelLarge,
          tabBarScrollEnabled: cramped,
          tabBarItemStyle: cramped ? styles.looseTab : styles.tab,
        }}>
        {requestKinds.map((kind, index) => {
          const count = unseenCounts[index] ?? 0;
          const name = t(`myRequests.tab.${kind}`);
          const tabBarLabel = count > 0 ? t('myRequests.tabWithNew', {name, new: count}) : name;
          return (
            <Tabs.Screen
              key={kind}
              name={kind}
              options={{title: t('title.MyRequests'), tabBarLabel}}>
              {() => <RequestList kind={kind} sentId={route.params?.sentId} />}
            </Tabs.Screen>
          );
        })}
      </Tabs.Navigator>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  looseTab: {width: 'auto', paddingHorizontal: 16},
  tabs: {width: '100%', maxWidth: columnWidth, alignSelf: 'center'},
  tab: {paddingHorizontal: 2},
});
