import { Text, type TextProps, type TextStyle } from 'react-native';

const VARIANTS = {
  screen: 'font-serif text-screen',
  hero: 'font-serif text-hero',
  row: 'font-serif text-row',
  aside: 'font-flourish text-row',
  story: 'font-sans text-story',
  title: 'font-strong text-title',
  strong: 'font-strong text-body',
  body: 'font-sans text-body',
  small: 'font-sans text-small',
  label: 'font-mono text-small uppercase tracking-label',
  figure: 'font-mono text-small',
};

const TONES = {
  print: 'text-print',
  quiet: 'text-quiet',
  link: 'text-link',
  success: 'text-success',
  danger: 'text-danger',
  'on-action': 'text-on-action',
  'on-live': 'text-on-live',
  'live-quiet': 'text-live-quiet',
  'live-accent': 'text-live-accent',
};

export type Tone = keyof typeof TONES;

export interface TypeProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  tone?: Tone;
}

/** Display sizes are large already; past this they would only break words. */
const DISPLAY_SCALE_LIMIT = 1.3;

export function Type({ variant = 'body', tone = 'print', className = '', ...props }: TypeProps) {
  return (
    <Text
      maxFontSizeMultiplier={variant === 'screen' || variant === 'hero' ? DISPLAY_SCALE_LIMIT : undefined}
      className={`${VARIANTS[variant]} ${TONES[tone]} ${className}`}
      {...props}
    />
  );
}

/** Cormorant's default 1 reads as an I. */
const LINING_FIGURES: TextStyle = { fontVariant: ['lining-nums'] };

/** A heading from the interface's own strings, in which `*word*` is set in italics. */
export function Headline({ children, variant = 'screen', ...props }: TypeProps & { children: string }) {
  return (
    <Type variant={variant} role="heading" style={LINING_FIGURES} {...props}>
      {children.split('*').map((part, index) => (
        <Text key={index} className={index % 2 ? 'font-flourish' : undefined}>
          {part}
        </Text>
      ))}
    </Type>
  );
}
