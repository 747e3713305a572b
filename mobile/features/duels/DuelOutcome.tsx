import type { DuelReply } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay, formatNumber } from '@/shared/format';
import { Button } from '@/shared/ui/Button';
import { Row, RowGroup, Section } from '@/shared/ui/Rows';
import { Type } from '@/shared/ui/Type';
import { useLocalize } from '../settings/useLanguage';
import { shareLink } from '../share/shareLink';
import { DuelCode } from './DuelCode';
import { duelPhase } from './duelPhase';

/** The scores so far, the invitation while the duel is open, and the right answers. */
export function DuelOutcome({ reply }: { reply: DuelReply }) {
  const { t } = useTranslation();
  const text = useLocalize();
  const { duel, entries } = reply;
  const own = entries.find(({ mine }) => mine);
  const invite = () =>
    shareLink(t('duels.invitation', { city: text(duel.city.name), code: duel.code }), `/duel/${duel.code}`);
  return (
    <>
      <View className="gap-4 rounded-card bg-live p-5">
        <Type variant="hero" tone="on-live" role="heading">
          {t(`duels.phases.${duelPhase(reply)}`)}
        </Type>
        <View className="flex-row gap-4">
          {entries.map(({ mine, score, timeMs }) => (
            <View key={String(mine)} testID={mine ? 'my-score' : 'rival-score'} className="flex-1 gap-1">
              <Type variant="label" tone="live-accent">
                {t(mine ? 'duels.you' : 'duels.rival')}
              </Type>
              <Type variant="title" tone="on-live">
                {score}/{duel.questions.length} · {formatNumber(timeMs / 1000, 1)} s
              </Type>
            </View>
          ))}
        </View>
      </View>
      {duel.status === 'open' && (
        <View className="gap-3">
          <DuelCode code={duel.code} />
          <Button icon="share" label={t('duels.invite')} onPress={invite} />
          <Type tone="quiet">{t('duels.openUntil', { date: formatDay(duel.expiresAt) })}</Type>
        </View>
      )}
      <Section label={t('duels.answers')}>
        <RowGroup>
          {duel.questions.map(({ prompt, options, correctIndex = -1 }, index) => {
            const isRight = own?.answers[index] === correctIndex;
            return (
              <Row
                key={index}
                icon={isRight ? 'check' : 'x'}
                title={text(options[correctIndex] ?? {})}
                detail={text(prompt)}
                badge={isRight ? undefined : t('duels.missed')}
              />
            );
          })}
        </RowGroup>
      </Section>
    </>
  );
}
