import type { CityDetail } from '@city-stories/contract';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '@/services/context';
import { failureText } from '@/shared/api/failureText';
import { formatSize } from '@/shared/format';
import { Button, RoundButton } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Meter } from '@/shared/ui/Meter';
import { Type } from '@/shared/ui/Type';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsPro } from '../account/accountSlice';
import { downloadQueued, isUnderWay, type Download } from './downloadsSlice';
import { editionOf } from './manifest';

const ICONS = {
  queued: 'clock',
  downloading: 'download',
  done: 'check-circle',
  failed: 'alert-circle',
} as const;

function statusOf({ state, fraction, failure, bytes }: Download, t: TFunction): string {
  if (state === 'failed') return failureText({ code: failure });
  return t(`downloads.${state}`, { percent: Math.floor(fraction * 100), size: formatSize(bytes) });
}

interface DownloadCardProps {
  download: Download;
  /** The city as the server has it now, to tell whether there is an update. */
  latest?: CityDetail;
}

/** A download's state, with whatever can be done about it. */
export function DownloadCard({ download, latest }: DownloadCardProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { downloads } = useServices();
  const isPro = useAppSelector(selectIsPro);
  const { id, city, lang, voiceId, bytes, state } = download;
  const isOutdated = state === 'done' && latest && editionOf(latest) !== download.edition;

  return (
    <View
      testID={`download-${state}`}
      className="gap-2 rounded-button border border-outline bg-card py-1 pl-4 pr-1"
    >
      <View className="flex-row items-center gap-3">
        <Icon name={isPro ? ICONS[state] : 'lock'} colour={state === 'failed' ? 'danger' : 'success'} />
        <View className="flex-1 gap-1 py-1">
          <Type>{isPro ? statusOf(download, t) : t('downloads.locked')}</Type>
          {state === 'downloading' && <Meter fraction={download.fraction} />}
        </View>
        {isUnderWay(download) ? (
          <RoundButton
            look="bare"
            icon="x"
            label={t('downloads.cancel')}
            onPress={() => downloads.cancel(id)}
          />
        ) : (
          <RoundButton
            look="bare"
            icon="trash-2"
            label={t('downloads.delete')}
            onPress={() => downloads.remove(id)}
          />
        )}
      </View>
      {isPro && (state === 'failed' || isOutdated) && (
        <Button
          icon="refresh-cw"
          className="mb-2 mr-3"
          label={t(isOutdated ? 'downloads.update' : 'common.retry')}
          onPress={() => dispatch(downloadQueued({ city, lang, voiceId, bytes }))}
        />
      )}
    </View>
  );
}
