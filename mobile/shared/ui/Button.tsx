import { ActivityIndicator, Pressable, type PressableProps } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { Icon, type IconName } from './Icon';
import { Type } from './Type';

const LOOKS = {
  solid: ['bg-action', 'on-action'],
  outline: ['border border-outline bg-card', 'print'],
  plain: ['', 'link'],
  danger: ['border border-danger', 'danger'],
  live: ['bg-live-rule', 'on-live'],
  overPicture: ['bg-scrim', 'on-live'],
  bare: ['', 'print'],
  bareOnLive: ['', 'on-live'],
} as const;

interface ButtonProps extends Pick<PressableProps, 'disabled' | 'testID' | 'className'> {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  look = 'solid',
  icon,
  busy,
  disabled,
  className = '',
  onPress,
  testID,
}: ButtonProps) {
  const [surface, tone] = LOOKS[look];
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      testID={testID}
      className={`min-h-12 flex-row items-center justify-center gap-2 rounded-button px-4 py-2 active:opacity-70 ${surface} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[tone]} />
      ) : (
        icon && <Icon name={icon} size={18} colour={tone} />
      )}
      <Type variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Type>
    </Pressable>
  );
}

/** A round button whose label is for screen readers. */
export function RoundButton({
  label,
  icon,
  look = 'outline',
  onPress,
  testID,
}: ButtonProps & { icon: IconName }) {
  const [surface, tone] = LOOKS[look];
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      testID={testID}
      className={`h-11 w-11 items-center justify-center rounded-full active:opacity-70 ${surface}`}
    >
      <Icon name={icon} colour={tone} />
    </Pressable>
  );
}
