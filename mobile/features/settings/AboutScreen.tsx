import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { Page, PageTitle } from '@/shared/ui/Page';
import { Section } from '@/shared/ui/Rows';
import { Type } from '@/shared/ui/Type';

const TOPICS = ['stories', 'voices', 'privacy', 'credits'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Page back>
      <PageTitle label={`City Stories ${Constants.expoConfig?.version ?? ''}`} title={t('about.title')} />
      {TOPICS.map((topic) => (
        <Section key={topic} label={t(`about.${topic}Title`)}>
          <Type>{t(`about.${topic}Body`)}</Type>
        </Section>
      ))}
    </Page>
  );
}
