import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/context';
import { failureCodeOf } from '@/shared/api/failure';
import { failureText } from '@/shared/api/failureText';
import { showAlert } from '@/shared/ui/alerts';
import { Button } from '@/shared/ui/Button';
import { Field } from '@/shared/ui/Field';
import { Sheet } from '@/shared/ui/Sheet';
import { useTask } from '@/shared/useTask';
import { useAppDispatch } from '@/store/hooks';
import { entitlementGranted } from '../account/accountSlice';

/** Restores with the code on this device, and asks for one where there is none. */
export function useRestore() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [isAsking, setAsking] = useState(false);
  const [code, setCode] = useState('');

  async function restore(restoreCode?: string) {
    const entitlement = await billing.restore(restoreCode);
    dispatch(entitlementGranted(entitlement));
    setAsking(false);
    showAlert(t(entitlement.plan === 'none' ? 'pro.restoredLapsed' : 'pro.restored'));
  }

  const typed = useTask(() => restore(code));
  const start = () =>
    restore().catch((error: unknown) =>
      failureCodeOf(error) === 'restore_not_found' ? setAsking(true) : showAlert(failureText(error)),
    );

  const sheet = isAsking && (
    <Sheet title={t('pro.restore')} intro={t('pro.restoreIntro')} onClose={() => setAsking(false)}>
      <Field
        label={t('pro.code')}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={() => typed.run()}
        maxLength={100}
        autoCapitalize="characters"
        error={typed.error ? failureText(typed.error) : undefined}
      />
      <Button label={t('pro.restoreNow')} disabled={!code.trim()} busy={typed.isBusy} onPress={typed.run} />
    </Sheet>
  );
  return { start, sheet };
}
