import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  /** For screen readers, where several boxes share a label. */
  spokenLabel?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function Checkbox({ label, spokenLabel = label, checked, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={spokenLabel}
      className="flex-row items-center gap-2"
      onPress={() => onChange(!checked)}
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        size={26}
        color={checked ? 'moss' : 'quiet'}
      />
      <Text className="shrink">{label}</Text>
    </Touchable>
  );
}
