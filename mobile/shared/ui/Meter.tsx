import { View } from 'react-native';

/** A decorative progress line; the figure is always written beside it. */
export function Meter({ fraction, onLive }: { fraction: number; onLive?: boolean }) {
  return (
    <View
      aria-hidden
      className={`h-1 overflow-hidden rounded-full ${onLive ? 'bg-live-rule' : 'bg-outline'}`}
    >
      <View
        className={`h-1 ${onLive ? 'bg-live-accent' : 'bg-accent'}`}
        style={{ width: `${Math.min(1, fraction || 0) * 100}%` }}
      />
    </View>
  );
}
