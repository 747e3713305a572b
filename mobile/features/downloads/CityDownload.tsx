import type { CityDetail } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/navigation/useGo';
import { formatSize } from '@/shared/format';
import { Button } from '@/shared/ui/Button';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsPro } from '../account/accountSlice';
import { useLanguage } from '../settings/useLanguage';
import { DownloadCard } from './DownloadCard';
import { downloadIdOf, downloadQueued } from './downloadsSlice';
import { estimateBytes } from './manifest';

/** The download of a city in the current language and voice, or the offer of one. */
export function CityDownload({ detail }: { detail: CityDetail }) {
  const { t } = useTranslation();
  const go = useGo();
  const dispatch = useAppDispatch();
  const lang = useLanguage();
  const isPro = useAppSelector(selectIsPro);
  const voiceId = useAppSelector((state) => state.settings.voiceId);
  const id = downloadIdOf({ cityId: detail.city.id, lang }, voiceId);
  const download = useAppSelector((state) => state.downloads.all.find((one) => one.id === id));
  if (download) return <DownloadCard download={download} latest={detail} />;

  const bytes = estimateBytes(detail);
  return (
    <Button
      look="outline"
      icon={isPro ? 'download' : 'lock'}
      label={t('downloads.start', { size: formatSize(bytes) })}
      onPress={() =>
        isPro ? dispatch(downloadQueued({ city: detail.city, lang, voiceId, bytes })) : go.to('Paywall')
      }
    />
  );
}
