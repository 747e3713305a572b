import { useTranslation } from 'react-i18next';
import { useGo } from '@/navigation/useGo';
import { useServices } from '@/services/context';
import { failureText } from '@/shared/api/failureText';
import { Button } from '@/shared/ui/Button';
import { Sheet } from '@/shared/ui/Sheet';
import { Note } from '@/shared/ui/States';
import { useTask } from '@/shared/useTask';
import { eraseEverything } from '../account/eraseEverything';

export function DeleteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const go = useGo();
  const services = useServices();
  const erase = useTask(() => eraseEverything(services).then(go.start));
  return (
    <Sheet title={t('settings.delete')} intro={t('settings.deleteIntro')} onClose={onClose}>
      {erase.error ? <Note icon="alert-circle">{failureText(erase.error)}</Note> : null}
      <Button look="danger" label={t('settings.deleteNow')} busy={erase.isBusy} onPress={erase.run} />
      <Button look="outline" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
