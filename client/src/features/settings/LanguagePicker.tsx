import {languages} from '@covid-health/domain';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {languageChosen} from './settingsSlice';
import {RadioGroup} from '../../components/ui/Chip';
import {languageNames} from '../../utils/languages';
import {useAppDispatch} from '../../utils/redux';

export function LanguagePicker(): ReactElement {
  const {t, i18n} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <RadioGroup
      label={t('language.label')}
      options={languages.map(value => ({value, label: languageNames[value]}))}
      value={languages.find(language => language === i18n.language)}
      onChange={language => dispatch(languageChosen(language))}
    />
  );
}
