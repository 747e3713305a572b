import { lightFormat } from 'date-fns/lightFormat';
import i18next from 'i18next';

export const localDateOf = (date: Date) => lightFormat(date, 'yyyy-MM-dd');

const formatters = new Map<string, Intl.NumberFormat>();

/** Formatters are slow to make, and the player asks for one on every tick. */
export function formatNumber(value: number, maximumFractionDigits = 0): string {
  const key = i18next.language + maximumFractionDigits;
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(i18next.language, { maximumFractionDigits });
  formatters.set(key, formatter);
  return formatter.format(value);
}

export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.round(seconds));
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

export const formatRate = (rate: number) => `${formatNumber(rate, 2)}×`;

export const formatSize = (bytes: number) =>
  i18next.t('common.megabytes', { size: formatNumber(bytes / 1e6, 1) });

export function formatDistance(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded} m` : `${formatNumber(metres / 1000, 1)} km`;
}

/** `timeZone` is for an instant that stands for a whole day. */
export const formatDay = (instant: string, timeZone?: 'UTC') =>
  new Date(instant).toLocaleDateString(i18next.language, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    timeZone,
  });

export const formatHour = (hour: number) =>
  new Date(2000, 0, 1, hour).toLocaleTimeString(i18next.language, { hour: 'numeric', minute: '2-digit' });
