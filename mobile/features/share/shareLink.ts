import { t } from 'i18next';
import { serverUrl } from '@/shared/api/address';
import { shareText } from '@/shared/platform/sharing';
import { showAlert } from '@/shared/ui/alerts';

export function shareLink(words: string, path: string): void {
  shareText(`${words} ${serverUrl(path)}`).then(
    (outcome) => outcome === 'copied' && showAlert(t('share.copied')),
    () => showAlert(t('share.failed')),
  );
}
