import { Children, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Type } from './Type';

/** Rows in one outlined card, with a rule between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-card border border-rule bg-card">
      {Children.toArray(children).map((row, index) => (
        <View key={index} className={index ? 'border-t border-rule' : undefined}>
          {row}
        </View>
      ))}
    </View>
  );
}

interface RowProps {
  title: string;
  detail?: string;
  badge?: string;
  icon?: IconName;
  onPress?: () => void;
  /** Makes the row one option among several. */
  chosen?: boolean;
  /** Replaces the chevron or the tick. */
  mark?: IconName;
  /** A control of its own beside the row. */
  aside?: ReactNode;
  tone?: 'print' | 'danger';
}

export function Row({ title, detail, badge, icon, onPress, chosen, mark, aside, tone = 'print' }: RowProps) {
  const isOption = chosen !== undefined;
  const end =
    mark ?? (isOption ? (chosen ? 'check-circle' : 'circle') : onPress && !aside && 'chevron-right');
  const layout = 'min-h-14 flex-1 flex-row items-center gap-3 px-4 py-3';
  const content = (
    <>
      {icon && <Icon name={icon} colour={tone === 'danger' ? 'danger' : 'quiet'} />}
      <View className="flex-1">
        <Type variant="title" tone={tone}>
          {title}
        </Type>
        {detail ? <Type tone="quiet">{detail}</Type> : null}
        {badge ? (
          <Type variant="label" className="mt-1 self-start rounded-mark bg-spoken px-2 py-0.5">
            {badge}
          </Type>
        ) : null}
      </View>
      {end && <Icon name={end} colour={chosen ? 'accent' : 'quiet'} />}
    </>
  );
  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role={isOption ? 'radio' : 'button'}
          aria-checked={chosen}
          onPress={() => onPress()}
          className={`${layout} active:bg-rule`}
        >
          {content}
        </Pressable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {aside && <View className="flex-row gap-1 pr-3">{aside}</View>}
    </View>
  );
}

export function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-3">
      <Type variant="label" tone="quiet" role="heading">
        {label}
      </Type>
      {children}
    </View>
  );
}
