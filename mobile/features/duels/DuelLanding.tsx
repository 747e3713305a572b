import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { Page, PageTitle } from '@/shared/ui/Page';
import { Type } from '@/shared/ui/Type';
import { DuelCode } from './DuelCode';
import { duelsApi } from './duelsApi';

/** What a duel link shows someone who has no app. It makes no account. */
export function DuelLanding({ code, onPlay }: { code: string; onPlay: () => void }) {
  const { t } = useTranslation();
  const { data } = duelsApi.useStoreLinksQuery();
  const stores = Object.entries({ 'App Store': data?.appStore, 'Google Play': data?.playStore });
  return (
    <Page>
      <PageTitle label="City Stories" title={t('duels.landingTitle')} />
      <DuelCode code={code} />
      <Button icon="zap" label={t('duels.playHere')} onPress={onPlay} />
      <Type tone="quiet">{t('duels.landingBody')}</Type>
      {stores.map(
        ([store, url]) =>
          url && (
            <Button
              key={store}
              look="outline"
              icon="smartphone"
              label={store}
              onPress={() => Linking.openURL(url)}
            />
          ),
      )}
    </Page>
  );
}
