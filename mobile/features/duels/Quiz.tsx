import type { Duel } from '@city-stories/contract';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/shared/ui/Button';
import { Meter } from '@/shared/ui/Meter';
import { NotYet } from '@/shared/ui/States';
import { Type } from '@/shared/ui/Type';
import { useLocalize } from '../settings/useLanguage';
import { duelsApi } from './duelsApi';

export function Quiz({ duel: { code, questions } }: { duel: Duel }) {
  const { t } = useTranslation();
  const text = useLocalize();
  const [answers, setAnswers] = useState<number[]>([]);
  const startedAt = useRef(0);
  const [hasBegun, setBegun] = useState(false);
  const [enter, { error, isLoading, originalArgs }] = duelsApi.useEnterDuelMutation();
  const question = questions[answers.length];

  function begin() {
    startedAt.current = Date.now();
    setBegun(true);
  }

  function answer(option: number) {
    const given = [...answers, option];
    setAnswers(given);
    if (given.length === questions.length) {
      void enter({ code, answers: given, timeMs: Math.max(0, Date.now() - startedAt.current) });
    }
  }

  if (!hasBegun) {
    return (
      <>
        <Type tone="quiet">{t('duels.rules')}</Type>
        <Button icon="zap" label={t('duels.begin')} onPress={begin} />
      </>
    );
  }
  // The answers and their time are kept, so a failed sending loses nothing.
  if (!question)
    return (
      <NotYet query={{ error, isFetching: isLoading, refetch: () => originalArgs && enter(originalArgs) }} />
    );

  return (
    <View className="gap-3">
      <View className="gap-3 rounded-card bg-live p-5">
        <Type variant="label" tone="live-accent">
          {t('duels.question', { number: answers.length + 1, total: questions.length })}
        </Type>
        <Type variant="hero" tone="on-live" role="heading" aria-live="polite">
          {text(question.prompt)}
        </Type>
        <Meter onLive fraction={answers.length / questions.length} />
      </View>
      {question.options.map((option, index) => (
        <Button
          key={`${answers.length}-${index}`}
          testID="option"
          look="outline"
          label={text(option)}
          onPress={() => answer(index)}
        />
      ))}
    </View>
  );
}
