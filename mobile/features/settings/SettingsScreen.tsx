import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useGo } from '@/navigation/useGo';
import { formatHour, formatSize } from '@/shared/format';
import { OfflineNote, Page, PageTitle } from '@/shared/ui/Page';
import { Row, RowGroup, Section } from '@/shared/ui/Rows';
import { useAppSelector } from '@/store/hooks';
import { selectIsPro } from '../account/accountSlice';
import { useRestore } from '../billing/useRestore';
import { selectSpaceUsed } from '../downloads/downloadsSlice';
import { useVoices } from '../player/useVoices';
import { VoiceSheet } from '../player/VoiceSheet';
import { DeleteSheet } from './DeleteSheet';
import { LanguageChips } from './LanguageChips';
import { ReminderSheet } from './ReminderSheet';

const SHEETS = { voice: VoiceSheet, reminder: ReminderSheet, delete: DeleteSheet };

export function SettingsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const restore = useRestore();
  const { voiceId, nameOf } = useVoices();
  const isPro = useAppSelector(selectIsPro);
  const bytes = useAppSelector(selectSpaceUsed);
  const hour = useAppSelector((state) => state.settings.notifyHour);
  const [sheet, setSheet] = useState<keyof typeof SHEETS>();
  const OpenSheet = sheet && SHEETS[sheet];

  return (
    <Page back>
      <PageTitle title={t('settings.title')} />
      <OfflineNote />
      <Section label={t('settings.language')}>
        <LanguageChips />
      </Section>
      <RowGroup>
        <Row
          icon="mic"
          title={t('player.voice')}
          detail={nameOf(voiceId)}
          onPress={() => setSheet('voice')}
        />
        <Row
          icon="bell"
          title={t('settings.reminder')}
          detail={hour === null ? t('common.off') : formatHour(hour)}
          onPress={() => setSheet('reminder')}
        />
        <Row
          icon="download"
          title={t('downloads.title')}
          detail={t('downloads.used', { size: formatSize(bytes) })}
          onPress={() => go.to('Downloads')}
        />
      </RowGroup>
      <RowGroup>
        <Row
          icon="award"
          title="City Stories Pro"
          detail={t(isPro ? 'pro.active' : 'pro.inactive')}
          onPress={() => go.to('Paywall')}
        />
        <Row icon="rotate-ccw" title={t('pro.restore')} onPress={restore.start} />
      </RowGroup>
      <RowGroup>
        <Row icon="info" title={t('about.title')} onPress={() => go.to('About')} />
        <Row icon="trash-2" tone="danger" title={t('settings.delete')} onPress={() => setSheet('delete')} />
      </RowGroup>
      {OpenSheet && <OpenSheet onClose={() => setSheet(undefined)} />}
      {restore.sheet}
    </Page>
  );
}
