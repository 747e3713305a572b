import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useGo } from '@/navigation/useGo';
import { formatSize } from '@/shared/format';
import { Button } from '@/shared/ui/Button';
import { OfflineNote, Page, PageTitle } from '@/shared/ui/Page';
import { Poster } from '@/shared/ui/Poster';
import { Blank } from '@/shared/ui/States';
import { Type } from '@/shared/ui/Type';
import { useAppSelector } from '@/store/hooks';
import { selectIsPro } from '../account/accountSlice';
import { libraryApi } from '../library/libraryApi';
import { useVoices } from '../player/useVoices';
import { LANGUAGE_NAMES } from '../settings/LanguageChips';
import { useLocalize } from '../settings/useLanguage';
import { DownloadCard } from './DownloadCard';
import { selectSpaceUsed, type Download } from './downloadsSlice';

function DownloadEntry({ download }: { download: Download }) {
  const go = useGo();
  const text = useLocalize();
  const { city, lang, voiceId } = download;
  const { nameOf } = useVoices();
  const { currentData } = libraryApi.useCityQuery(
    { cityId: city.id, lang },
    { refetchOnMountOrArgChange: true },
  );
  return (
    <View className="gap-3">
      <Pressable
        role="button"
        onPress={() => go.city(city.id)}
        className="flex-row items-center gap-3 active:opacity-70"
      >
        <Poster city={city} className="h-14 w-14 rounded-button" />
        <View className="flex-1">
          <Type variant="row">{text(city.name)}</Type>
          <Type tone="quiet">{[LANGUAGE_NAMES[lang], nameOf(voiceId)].filter(Boolean).join(' · ')}</Type>
        </View>
      </Pressable>
      <DownloadCard download={download} latest={currentData} />
    </View>
  );
}

export function DownloadsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const downloads = useAppSelector((state) => state.downloads.all);
  const bytes = useAppSelector(selectSpaceUsed);
  const isPro = useAppSelector(selectIsPro);
  return (
    <Page back>
      <PageTitle label={t('downloads.used', { size: formatSize(bytes) })} title={t('downloads.title')} />
      <OfflineNote />
      {!downloads.length && (
        <Blank title={t('downloads.noneTitle')} body={t('downloads.noneBody')}>
          <Button look="outline" label={t('common.explore')} onPress={() => go.tab('Explore')} />
        </Blank>
      )}
      {!isPro && <Button label={t('pro.get')} onPress={() => go.to('Paywall')} />}
      {downloads.map((download) => (
        <DownloadEntry key={download.id} download={download} />
      ))}
    </Page>
  );
}
