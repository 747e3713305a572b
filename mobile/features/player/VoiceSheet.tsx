import type { Voice } from '@city-stories/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/navigation/useGo';
import { useServices } from '@/services/context';
import { serverUrl } from '@/shared/api/address';
import { RoundButton } from '@/shared/ui/Button';
import { OfflineNote } from '@/shared/ui/Page';
import { Row, RowGroup } from '@/shared/ui/Rows';
import { Sheet } from '@/shared/ui/Sheet';
import { Note, NotYet } from '@/shared/ui/States';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsPro } from '../account/accountSlice';
import { settingsChanged } from '../settings/settingsSlice';
import { usePlayer } from './usePlayer';
import { useVoices } from './useVoices';

function PreviewButton({ voice: { name, previewUrl } }: { voice: Voice }) {
  const { t } = useTranslation();
  const { player } = useServices();
  const uri = serverUrl(previewUrl);
  const isPlaying = usePlayer((state) => state.previewUri === uri);
  return (
    <RoundButton
      icon={isPlaying ? 'square' : 'volume-2'}
      look={isPlaying ? 'solid' : 'outline'}
      label={t(isPlaying ? 'player.stopPreview' : 'player.preview', { name })}
      onPress={() =>
        isPlaying ? player.stopPreview() : player.preview({ uri, title: name, artist: 'City Stories' })
      }
    />
  );
}

export function VoiceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const go = useGo();
  const dispatch = useAppDispatch();
  const { player } = useServices();
  const { voices, voiceId, query } = useVoices();
  const isPro = useAppSelector(selectIsPro);
  const isLocked = (voice: Voice) => voice.premium && !isPro;
  useEffect(() => () => player.stopPreview(), [player]);

  function choose(voice: Voice) {
    onClose();
    if (isLocked(voice)) go.to('Paywall');
    else dispatch(settingsChanged({ voiceId: voice.id }));
  }

  return (
    <Sheet title={t('player.voice')} intro={t('player.machineVoices')} onClose={onClose}>
      {voices ? <OfflineNote /> : <NotYet query={query} />}
      {voices?.length === 0 && <Note>{t('failure.voice_unavailable')}</Note>}
      {voices?.length ? (
        <RowGroup>
          {voices.map((voice) => (
            <Row
              key={voice.id}
              title={isLocked(voice) ? `${voice.name} · Pro` : voice.name}
              detail={voice.character}
              chosen={voice.id === voiceId}
              mark={isLocked(voice) ? 'lock' : undefined}
              onPress={() => choose(voice)}
              aside={<PreviewButton voice={voice} />}
            />
          ))}
        </RowGroup>
      ) : null}
    </Sheet>
  );
}
