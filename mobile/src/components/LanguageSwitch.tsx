import { LANGUAGES } from '@adey/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { LANGUAGE_NAMES, useLanguage } from '../i18n';
import { chooseLanguage } from '../store/languageSync';
import { SegmentedControl } from './SegmentedControl';

interface LanguageSwitchProps {
  style?: StyleProp<ViewStyle>;
}

const OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function LanguageSwitch({ style }: LanguageSwitchProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <SegmentedControl
      label={t('settings.language')}
      options={OPTIONS}
      value={language}
      onChange={chooseLanguage}
      style={style}
    />
  );
}
