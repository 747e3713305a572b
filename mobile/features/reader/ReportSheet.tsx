import { REPORT_REASONS, type ReportReason } from '@city-stories/contract';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/services/context';
import { Row, RowGroup } from '@/shared/ui/Rows';
import { Sheet } from '@/shared/ui/Sheet';
import { useAppDispatch } from '@/store/hooks';
import { chapterReported } from '../account/accountSlice';
import { playerClosed } from '../progress/progressSlice';

export function ReportSheet({ chapterId, onClose }: { chapterId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { player } = useServices();

  function report(reason: ReportReason) {
    if (player.getState().chapterId === chapterId) {
      player.close();
      dispatch(playerClosed());
    }
    dispatch(chapterReported({ chapterId, reason }));
  }

  return (
    <Sheet title={t('report.open')} intro={t('report.intro')} onClose={onClose}>
      <RowGroup>
        {REPORT_REASONS.map((reason) => (
          <Row key={reason} title={t(`report.${reason}`)} onPress={() => report(reason)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
