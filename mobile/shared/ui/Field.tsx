import { TextInput, View, type TextInputProps } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { Type } from './Type';

interface FieldProps extends TextInputProps {
  label: string;
  error?: string;
  /** For a field whose placeholder says the same. */
  hideLabel?: boolean;
}

export function Field({ label, error, hideLabel, ...props }: FieldProps) {
  const palette = usePalette();
  return (
    <View className="gap-2">
      {!hideLabel && (
        <Type variant="label" tone="quiet">
          {label}
        </Type>
      )}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        placeholderTextColor={palette.quiet}
        className={`min-h-12 rounded-button border bg-card px-4 font-sans text-title text-print ${error ? 'border-danger' : 'border-outline'}`}
        {...props}
      />
      {error ? (
        <Type tone="danger" role="alert">
          {error}
        </Type>
      ) : null}
    </View>
  );
}
