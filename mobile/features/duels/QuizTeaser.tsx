import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '@/navigation/useGo';
import { failureText } from '@/shared/api/failureText';
import { showAlert } from '@/shared/ui/alerts';
import { Button } from '@/shared/ui/Button';
import { Type } from '@/shared/ui/Type';
import { duelsApi } from './duelsApi';

export function QuizTeaser({ cityId, question }: { cityId: string; question: string }) {
  const { t } = useTranslation();
  const go = useGo();
  const [createDuel, { isLoading }] = duelsApi.useCreateDuelMutation();

  async function start() {
    const { data, error } = await createDuel(cityId);
    if (data) go.duel(data.duel.code);
    else showAlert(failureText(error));
  }

  return (
    <View className="gap-3 rounded-card border border-rule bg-card p-5">
      <Type variant="label" tone="link">
        {t('duels.teaser')}
      </Type>
      <Type variant="row">{question}</Type>
      <Button look="outline" icon="zap" label={t('duels.start')} busy={isLoading} onPress={start} />
    </View>
  );
}
