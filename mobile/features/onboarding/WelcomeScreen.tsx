import { INTERESTS, type Scene } from '@city-stories/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { failureText } from '@/shared/api/failureText';
import { CityScene } from '@/shared/art/CityScene';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { Page, PageTitle } from '@/shared/ui/Page';
import { Section } from '@/shared/ui/Rows';
import { Note } from '@/shared/ui/States';
import { DuelCodeSheet } from '../duels/DuelCodeSheet';
import { LanguageChips } from '../settings/LanguageChips';
import { useOnboarding } from './useOnboarding';

const COVER: Scene = {
  terrain: 'hills',
  water: 'river',
  skyline: 'tiled',
  flora: 'cypress',
  light: 'golden',
  motif: 'dome',
};

export function WelcomeScreen() {
  const { t } = useTranslation();
  const { interests, toggle, begin, isLoading, error } = useOnboarding();
  const [isEnteringCode, setEnteringCode] = useState(false);
  return (
    <Page
      footer={
        <View className="gap-2 border-t border-rule px-5 py-3">
          {error && <Note icon="alert-circle">{failureText(error)}</Note>}
          <Button label={t('welcome.begin')} disabled={!interests.length} busy={isLoading} onPress={begin} />
        </View>
      }
    >
      <View className="h-52 overflow-hidden rounded-card">
        <CityScene cityId="welcome" scene={COVER} />
      </View>
      <PageTitle title={t('welcome.title')} />
      <Section label={t('settings.language')}>
        <LanguageChips />
      </Section>
      <Section label={t('welcome.interests')}>
        <View className="flex-row flex-wrap gap-2">
          {INTERESTS.map((interest) => (
            <Chip
              key={interest}
              role="checkbox"
              label={t(`interests.${interest}`)}
              chosen={interests.includes(interest)}
              onPress={() => toggle(interest)}
            />
          ))}
        </View>
      </Section>
      <Button look="plain" label={t('duels.enterCode')} onPress={() => setEnteringCode(true)} />
      {isEnteringCode && <DuelCodeSheet onClose={() => setEnteringCode(false)} />}
    </Page>
  );
}
