import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Choices} from './Choice';
import {languageChosen, languages} from '../utils/settingsSlice';
import {useAppDispatch} from '../utils/thunks';

export function LanguageChoice(): ReactElement {
  const {t, i18n} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Choices
      label={t('language.label')}
      options={languages.map(value => ({value, label: t('language.ownName', {lng: value})}))}
      value={languages.find(language => language === i18n.language)}
      onChange={language => dispatch(languageChosen(language))}
    />
  );
}
