import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { failureText } from '../api/failureText';
import { usePalette } from '../theme/usePalette';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Type } from './Type';

export function Waiting({ label }: { label?: string }) {
  const { t } = useTranslation();
  return (
    <View className="items-center gap-3 py-12">
      <ActivityIndicator aria-label={label ?? t('common.loading')} color={usePalette().accent} />
      <Type tone="quiet">{label ?? t('common.loading')}</Type>
    </View>
  );
}

/** Says why there is nothing to show. Its children are the ways on. */
export function Blank({ title, body, children }: { title: string; body?: string; children?: ReactNode }) {
  return (
    <View className="gap-3 rounded-card border border-rule bg-card p-5">
      <Type variant="row" role="heading">
        {title}
      </Type>
      {body ? <Type tone="quiet">{body}</Type> : null}
      {children}
    </View>
  );
}

export interface Pending {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Stands in for data that has not come: waiting, or the reason with a retry. */
export function NotYet({ query }: { query: Pending }) {
  const { t } = useTranslation();
  if (!query.error || query.isFetching) return <Waiting />;
  return (
    <Blank title={t('common.notLoaded')} body={failureText(query.error)}>
      <Button label={t('common.retry')} icon="refresh-cw" onPress={query.refetch} />
    </Blank>
  );
}

export function Note({ icon = 'info', children }: { icon?: IconName; children: string }) {
  return (
    <View role="status" className="flex-row items-center gap-3 rounded-button bg-spoken px-4 py-3">
      <Icon name={icon} size={18} />
      <Type className="flex-1">{children}</Type>
    </View>
  );
}
