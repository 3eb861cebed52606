import type { ReactElement } from 'react';
import { ActivityIndicator, type PressableProps } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { steady } from './steady';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  primary: { ground: 'bg-olive', tone: 'card' },
  secondary: { ground: 'bg-linen', tone: 'bark' },
  danger: { ground: 'bg-danger', tone: 'card' },
  plain: { ground: '', tone: 'bark' },
} as const;

interface Props extends Omit<PressableProps, 'children'> {
  label: string;
  kind?: keyof typeof KINDS;
  icon?: IconName;
  busy?: boolean;
  /** Shows a padlock. It can still be pressed, to say why. */
  locked?: boolean;
}

export const Button = steady(function Button({
  label,
  kind = 'primary',
  icon,
  busy,
  locked,
  className = '',
  onPress,
  ...props
}: Props): ReactElement {
  const { ground, tone } = KINDS[kind];
  const shownIcon = locked ? 'lock-closed-outline' : icon;
  return (
    <Touchable
      className={`flex-row items-center justify-center gap-2 rounded-2xl px-3 py-3 ${ground} ${className}`}
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={COLORS[tone]} aria-hidden />
      ) : (
        shownIcon && <Icon name={shownIcon} size={20} color={tone} />
      )}
      <Text
        variant="label"
        tone={tone}
        className={`shrink text-center ${kind === 'plain' ? 'underline' : ''}`}
      >
        {label}
      </Text>
    </Touchable>
  );
});
