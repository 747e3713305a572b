import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/shared/ui/Icon';
import { Type } from '@/shared/ui/Type';
import { useStanding } from '../progress/standing';

const SCORES = [
  ['streakCount', 'solid-flame'],
  ['cq', 'aperture'],
  ['xp', 'star'],
] as const;

export function Scores() {
  const { t } = useTranslation();
  const standing = useStanding();
  return (
    <View className="flex-row rounded-card border border-rule bg-card py-3">
      {SCORES.map(([score, icon], index) => (
        <View
          accessible
          key={score}
          className={`flex-1 items-center gap-1 px-1 ${index ? 'border-l border-rule' : ''}`}
        >
          <View className="flex-row items-center gap-2">
            <Icon name={icon} size={18} colour={standing[score] ? 'accent' : 'quiet'} />
            <Type variant="title" testID={score}>
              {standing[score]}
            </Type>
          </View>
          <Type variant="small" tone="quiet" className="text-center">
            {t(`home.${score}`)}
          </Type>
        </View>
      ))}
    </View>
  );
}
