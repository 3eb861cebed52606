import type { ReactElement } from 'react';
import type { PressableProps } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { steady } from './steady';
import { Touchable } from './Touchable';

interface Props extends Omit<PressableProps, 'children'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export const IconButton = steady(function IconButton({
  icon,
  label,
  color,
  className = '',
  ...props
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      className={`items-center justify-center rounded-full ${className}`}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
});
