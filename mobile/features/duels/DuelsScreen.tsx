import type { DuelReply } from '@city-stories/contract';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/navigation/useGo';
import { useServices } from '@/services/context';
import { formatDay } from '@/shared/format';
import { Button } from '@/shared/ui/Button';
import { OfflineNote, Page, PageTitle } from '@/shared/ui/Page';
import { Row, RowGroup, Section } from '@/shared/ui/Rows';
import { Blank, NotYet } from '@/shared/ui/States';
import { useLocalize } from '../settings/useLanguage';
import { DuelCodeSheet } from './DuelCodeSheet';
import { duelPhase } from './duelPhase';
import { duelsApi } from './duelsApi';

function HistoryRow({ reply }: { reply: DuelReply }) {
  const { t } = useTranslation();
  const go = useGo();
  const text = useLocalize();
  const { duel, entries } = reply;
  const scores = [...entries].sort((a, b) => Number(b.mine) - Number(a.mine)).map(({ score }) => score);
  return (
    <Row
      title={text(duel.city.name)}
      detail={[t(`duels.phases.${duelPhase(reply)}`), scores.join(' : '), formatDay(duel.createdAt)]
        .filter(Boolean)
        .join(' · ')}
      badge={duel.status === 'completed' ? t('duels.completed') : undefined}
      onPress={() => go.duel(duel.code)}
    />
  );
}

export function DuelsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const { sync } = useServices();
  const [isEnteringCode, setEnteringCode] = useState(false);
  const query = duelsApi.useDuelsQuery(undefined, { refetchOnMountOrArgChange: true });
  const duels = query.data?.duels;
  // A duel won in the meantime has brought XP.
  useEffect(() => void sync.exchange(), [sync]);

  return (
    <Page back>
      <PageTitle title={t('duels.title')} />
      <Button look="outline" icon="hash" label={t('duels.enterCode')} onPress={() => setEnteringCode(true)} />
      {duels ? <OfflineNote /> : <NotYet query={query} />}
      {duels?.length === 0 && (
        <Blank title={t('duels.noneTitle')} body={t('duels.noneBody')}>
          <Button label={t('common.explore')} onPress={() => go.tab('Explore')} />
        </Blank>
      )}
      {duels?.length ? (
        <Section label={t('duels.history')}>
          <RowGroup>
            {duels.map((reply) => (
              <HistoryRow key={reply.duel.id} reply={reply} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      {isEnteringCode && <DuelCodeSheet onClose={() => setEnteringCode(false)} />}
    </Page>
  );
}
