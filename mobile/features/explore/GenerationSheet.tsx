import type { GenerateRequest } from '@city-stories/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/navigation/useGo';
import { failureText } from '@/shared/api/failureText';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { Note } from '@/shared/ui/States';
import { WritingProgress } from '../city/WritingProgress';
import { useGeneration } from './useGeneration';

export function GenerationSheet({ request, onClose }: { request: GenerateRequest; onClose: () => void }) {
  const { t } = useTranslation();
  const go = useGo();
  const { openCityId, writing, failure, retry } = useGeneration(request);

  useEffect(() => {
    if (!openCityId && failure !== 'quota_exhausted') return;
    onClose();
    if (openCityId) go.city(openCityId);
    else go.to('Paywall');
  }, [openCityId, failure, go, onClose]);

  return (
    <Sheet title={request.name} onClose={onClose}>
      {failure ? (
        <Note icon="alert-circle">{failureText({ code: failure })}</Note>
      ) : (
        <WritingProgress writing={writing} />
      )}
      {failure && failure !== 'place_not_found' && (
        <Button icon="refresh-cw" label={t('common.retry')} onPress={retry} />
      )}
    </Sheet>
  );
}
