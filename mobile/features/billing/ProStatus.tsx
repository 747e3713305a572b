import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '@/shared/format';
import { Type } from '@/shared/ui/Type';
import { useAppSelector } from '@/store/hooks';
import { storedRestoreCode } from './billingService';

export function ProStatus() {
  const { t } = useTranslation();
  const { plan, inTrial, expiresAt } = useAppSelector((state) => state.account.entitlement);
  const [code, setCode] = useState<string | null>(null);
  useEffect(() => void storedRestoreCode.read().then(setCode, () => {}), [plan]);
  if (plan === 'none') return null;
  return (
    <View className="gap-2 rounded-card bg-live p-5">
      <Type variant="hero" tone="on-live" role="heading">
        {t('pro.active')}
      </Type>
      <Type tone="live-quiet">
        {t(`pro.${plan}`)}
        {expiresAt && ` · ${t(inTrial ? 'pro.trialUntil' : 'pro.until', { date: formatDay(expiresAt) })}`}
      </Type>
      {code ? (
        <>
          <Type variant="label" tone="live-accent" className="pt-3">
            {t('pro.code')}
          </Type>
          <Type selectable variant="title" tone="on-live" testID="restore-code">
            {code}
          </Type>
          <Type tone="live-quiet">{t('pro.keepCode')}</Type>
        </>
      ) : null}
    </View>
  );
}
