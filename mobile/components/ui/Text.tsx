import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

const VARIANTS = {
  body: 'font-serif text-base',
  small: 'font-serif text-sm',
  strong: 'font-strong text-lg',
  label: 'font-caps text-base',
  heading: 'font-caps text-xl',
  title: 'font-caps text-2xl',
};

const TONES = {
  ink: 'text-ink',
  quiet: 'text-quiet',
  umber: 'text-umber',
  bark: 'text-bark',
  moss: 'text-moss',
  danger: 'text-danger',
  card: 'text-card',
};

export type Tone = keyof typeof TONES;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** Small caps are umber unless told otherwise, which has enough contrast only on white. */
  tone?: Tone;
}

/** Memoized, as are icons: most of a screen is words that stay the same when it is drawn again. */
export const Text = memo(function Text({
  variant = 'body',
  tone,
  className = '',
  ...props
}: Props): ReactElement {
  const face = VARIANTS[variant];
  const colour = TONES[tone ?? (face.includes('font-caps') ? 'umber' : 'ink')];
  return <NativeText className={`${face} ${colour} ${className}`} {...props} />;
});
