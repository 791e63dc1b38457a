import {matchesSearch, readingKey, type Faq} from '@covid-health/domain';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, TouchableRipple} from 'react-native-paper';

import {Card} from '../../components/ui/Card';
import {Body, Heading} from '../../components/ui/Text';
import {gutter, layout} from '../../components/ui/layout';
import {Icon} from '../../device/icons/Icon';
import {useAppTheme} from '../../utils/appTheme';
import {useAppSelector} from '../../utils/redux';
import {SyncedList} from '../offlineLists/SyncedList';
import {selectFaqs} from '../offlineLists/offlineListsSlice';

function byCategory(faqs: Faq[]): (Faq & {opensCategory: boolean})[] {
  const groups = new Map<string, Faq[]>();
  for (const faq of faqs) {
    const key = readingKey(faq.category);
    groups.set(key, [...(groups.get(key) ?? []), faq]);
  }
  return [...groups.values()].flatMap(group =>
    group.map((faq, index) => ({...faq, opensCategory: index === 0})),
  );
}

export function FaqsScreen(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const [search, setSearch] = useState('');
  const [expanded, setExpanded] = useState<Record<string, boolean>>({});
  const found = useAppSelector(selectFaqs).filter(faq =>
    matchesSearch(search, faq.category, faq.question, faq.answer),
  );
  return (
    <SyncedList
      name="faqs"
      search={{label: t('faqs.search'), value: search, onChange: setSearch}}
      empty={{
        icon: 'frequently-asked-questions',
        title: t('faqs.none'),
        hint: t('common.checkLater'),
      }}
      items={byCategory(found)}
      renderItem={({id, category, question, answer, opensCategory}) => (
        <View style={layout.snug}>
          {opensCategory && <Heading style={styles.category}>{category}</Heading>}
          <Card bare style={layout.clipped}>
            <TouchableRipple
              role="button"
              aria-expanded={expanded[id] ?? false}
              onPress={() => setExpanded({...expanded, [id]: !expanded[id]})}>
              <View style={[layout.row, styles.question]}>
                <Text variant="titleSmall" style={layout.fill}>
                  {question}
                </Text>
                <Icon
                  name={expanded[id] ? 'chevron-up' : 'chevron-down'}
                  size={22}
                  color={colors.primary}
                />
              </View>
            </TouchableRipple>
            {expanded[id] && (
              <Body selectable style={styles.answer}>
                {answer}
              </Body>
            )}
          </Card>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  category: {paddingTop: 8},
  question: {padding: gutter},
  answer: {paddingHorizontal: gutter, paddingBottom: gutter},
});
