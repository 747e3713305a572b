import { Pressable } from 'react-native';
import { Type } from './Type';

interface ChipProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, chosen, onPress, role = 'radio' }: ChipProps) {
  return (
    <Pressable
      role={role}
      aria-checked={chosen}
      onPress={onPress}
      className={`min-h-11 min-w-11 items-center justify-center rounded-full border px-4 active:opacity-70 ${chosen ? 'border-action bg-action' : 'border-outline bg-card'}`}
    >
      <Type variant="strong" tone={chosen ? 'on-action' : 'print'}>
        {label}
      </Type>
    </Pressable>
  );
}
