import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from './Button';
import {IconButton} from './IconButton';
import {Notice} from './Notice';
import {SheetModal} from './Sheet';
import {Heading, Muted} from './Text';
import {gutter, layout, radius} from './layout';
import {selectOnline} from '../../api/connectionSlice';
import {useAppTheme} from '../../utils/appTheme';
import {useAppSelector} from '../../utils/redux';

interface Props {
  uri: string;
  label: string;
}

const enlargedWidth = 900;

function Enlarged({
  uri,
  label,
  aspectRatio,
  onClose,
}: Props & {aspectRatio: number; onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const {top, bottom} = useSafeAreaInsets();
  const width = Math.max(enlargedWidth, useWindowDimensions().width);
  return (
    <SheetModal title={label} onClose={onClose}>
      <View
        style={[
          layout.fill,
          {backgroundColor: colors.background, paddingTop: top, paddingBottom: bottom},
        ]}>
        <View style={[layout.row, styles.title]}>
          <Heading style={layout.fill}>{label}</Heading>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        <ScrollView tabIndex={0}>
          <ScrollView horizontal tabIndex={0}>
            <Image
              source={{uri}}
              alt={label}
              aria-label={label}
              accessibilityIgnoresInvertColors
              style={{width, height: width / aspectRatio}}
            />
          </ScrollView>
        </ScrollView>
      </View>
    </SheetModal>
  );
}

/** As wide as its column, in its own shape. A tap enlarges it. */
export function Photo({uri, label}: Props): ReactElement {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const online = useAppSelector(selectOnline);
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  const [enlarged, setEnlarged] = useState(false);
  // A failure counts only until the network comes or goes.
  const attempt = `${online}:${uri}`;
  const [failedAttempt, setFailedAttempt] = useState<string | null>(null);
  if (failedAttempt && failedAttempt !== attempt) setFailedAttempt(null);
  const failed = failedAttempt === attempt;
  useEffect(() => {
    if (failed) return;
    const fail = (): void => setFailedAttempt(attempt);
    Image.getSize(uri, (width, height) => setAspectRatio(width / height), fail);
  }, [uri, attempt, failed]);

  if (failed) {
    return (
      <Notice tone="neutral" icon="image" text={t(online ? 'photo.notLoaded' : 'photo.offline')}>
        {online && <Button label={t('common.retry')} onPress={() => setFailedAttempt(null)} />}
      </Notice>
    );
  }
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={`${t('photo.enlarge')}: ${label}`}
        onPress={() => setEnlarged(true)}>
        <View style={layout.tight}>
          <Image
            source={{uri}}
            alt={label}
            aria-label={label}
            accessibilityIgnoresInvertColors
            resizeMode="contain"
            style={[styles.photo, {aspectRatio, backgroundColor: colors.surfaceVariant}]}
          />
          <Muted variant="bodySmall">{t('photo.enlarge')}</Muted>
        </View>
      </TouchableRipple>
      {enlarged && <Enlarged {...{uri, label, aspectRatio}} onClose={() => setEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  photo: {width: '100%', maxHeight: 720, borderRadius: radius},
  title: {minHeight: 56, paddingLeft: gutter, paddingRight: 4},
});
