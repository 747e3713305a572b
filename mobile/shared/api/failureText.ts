import { t } from 'i18next';
import { failureCodeOf } from './failure';

export const failureText = (error: unknown): string =>
  t(`failure.${failureCodeOf(error)}`, { defaultValue: t('failure.internal') });
