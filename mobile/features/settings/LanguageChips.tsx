import { LANGUAGES, type Language } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '@/shared/ui/Chip';
import { useAppDispatch } from '@/store/hooks';
import { settingsChanged } from './settingsSlice';
import { useLanguage } from './useLanguage';

/** Each in its own words, so that anyone can find theirs. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
};

export function LanguageChips() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useLanguage();
  return (
    <View role="radiogroup" aria-label={t('settings.language')} className="flex-row flex-wrap gap-2">
      {LANGUAGES.map((language) => (
        <Chip
          key={language}
          label={LANGUAGE_NAMES[language]}
          chosen={language === chosen}
          onPress={() => dispatch(settingsChanged({ language }))}
        />
      ))}
    </View>
  );
}
