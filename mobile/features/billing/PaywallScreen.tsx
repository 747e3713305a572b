import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useGo } from '@/navigation/useGo';
import { Button } from '@/shared/ui/Button';
import { Icon } from '@/shared/ui/Icon';
import { Page, PageTitle } from '@/shared/ui/Page';
import { Row, RowGroup } from '@/shared/ui/Rows';
import { Note, NotYet } from '@/shared/ui/States';
import { Type } from '@/shared/ui/Type';
import { useAppSelector } from '@/store/hooks';
import { selectIsPro } from '../account/accountSlice';
import { ProStatus } from './ProStatus';
import { useRestore } from './useRestore';
import { usePaywall } from './usePaywall';

const BENEFITS = [
  ['download', 'offline'],
  ['mic', 'voices'],
  ['feather', 'cities'],
  ['sunrise', 'fresh'],
] as const;

function Plans() {
  const { t } = useTranslation();
  const { offers, query, plan, setPlan, purchase } = usePaywall();
  if (!offers) return <NotYet query={query} />;
  if (!offers.length) return <Note>{t('failure.billing_disabled')}</Note>;
  const hasTrial = offers.some((offer) => offer.plan === plan && offer.trialDays > 0);
  return (
    <View className="gap-3">
      <RowGroup>
        {offers.map((offer) => (
          <Row
            key={offer.plan}
            title={t(`pro.${offer.plan}`)}
            badge={offer.trialDays ? t('pro.trial', { days: offer.trialDays }) : undefined}
            chosen={offer.plan === plan}
            onPress={() => setPlan(offer.plan)}
          />
        ))}
      </RowGroup>
      <Button
        label={t(hasTrial ? 'pro.startTrial' : 'pro.get')}
        busy={purchase.isBusy}
        onPress={purchase.run}
      />
      <Type tone="quiet" className="text-center">
        {t('pro.noCharge')}
      </Type>
    </View>
  );
}

export function PaywallScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const isPro = useAppSelector(selectIsPro);
  const restore = useRestore();
  return (
    <Page back>
      <PageTitle label="City Stories Pro" title={t('pro.title')} />
      <View className="gap-3">
        {BENEFITS.map(([icon, benefit]) => (
          <View key={benefit} className="flex-row items-center gap-3">
            <Icon name={icon} colour="accent" />
            <Type className="flex-1">{t(`pro.benefits.${benefit}`)}</Type>
          </View>
        ))}
      </View>
      {isPro ? <ProStatus /> : <Plans />}
      {isPro ? (
        <Button label={t('common.continue')} onPress={go.back} />
      ) : (
        <Button look="plain" label={t('pro.restore')} onPress={restore.start} />
      )}
      {restore.sheet}
    </Page>
  );
}
