import { parseDuelCode, type DuelReply } from '@city-stories/contract';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { ScreenProps } from '@/navigation/routes';
import { useGo } from '@/navigation/useGo';
import { useServices } from '@/services/context';
import { Button } from '@/shared/ui/Button';
import { OfflineNote, Page, PageTitle } from '@/shared/ui/Page';
import { Blank, NotYet } from '@/shared/ui/States';
import { useAppSelector } from '@/store/hooks';
import { useLocalize } from '../settings/useLanguage';
import { DuelLanding } from './DuelLanding';
import { DuelOutcome } from './DuelOutcome';
import { duelPhase } from './duelPhase';
import { duelsApi } from './duelsApi';
import { Quiz } from './Quiz';

const POLL_MS = 10_000;

function DuelContents({ reply }: { reply: DuelReply }) {
  const { t } = useTranslation();
  const go = useGo();
  const text = useLocalize();
  const { sync } = useServices();
  const { duel, entries } = reply;
  const phase = duelPhase(reply);
  // The server pays a duel's XP.
  useEffect(() => void sync.exchange(), [sync, phase]);

  return (
    <>
      <PageTitle label={t('duels.one')} title={text(duel.city.name)} />
      <OfflineNote />
      {phase === 'toPlay' && <Quiz key={duel.code} duel={duel} />}
      {entries.length > 0 && <DuelOutcome reply={reply} />}
      {!entries.length && phase !== 'toPlay' && (
        <Blank
          title={t(`duels.phases.${phase}`)}
          body={t(phase === 'taken' ? 'failure.duel_taken' : 'failure.duel_expired')}
        />
      )}
      {phase !== 'toPlay' && (
        <Button look="outline" label={t('reader.wholeCity')} onPress={() => go.city(duel.cityId)} />
      )}
    </>
  );
}

function Duel({ code }: { code: string }) {
  const isFocused = useIsFocused();
  const query = duelsApi.useDuelQuery(code, {
    refetchOnMountOrArgChange: true,
    pollingInterval: isFocused ? POLL_MS : 0,
  });
  return (
    <Page back>
      {query.currentData ? <DuelContents reply={query.currentData} /> : <NotYet query={query} />}
    </Page>
  );
}

export function DuelScreen({ route }: ScreenProps<'Duel'>) {
  const isOnboarded = useAppSelector((state) => state.settings.isOnboarded);
  const [playsHere, setPlaysHere] = useState(false);
  const code = parseDuelCode(route.params.code);
  const isStranger = Platform.OS === 'web' && !isOnboarded && !playsHere;
  if (code && isStranger) return <DuelLanding code={code} onPlay={() => setPlaysHere(true)} />;
  return <Duel code={code ?? route.params.code} />;
}
