import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { COLORS } from '@/constants/theme';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  required?: boolean;
  icon?: IconName;
  /** Stands at the right of the label. */
  aside?: ReactNode;
  hint?: string;
  error?: string;
  /** Darkens the words around the field, which umber and red are too pale for on tan. */
  onTan?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  required,
  icon,
  aside,
  hint,
  error,
  onTan,
  secureTextEntry: secret,
  className = '',
  ...input
}: Props): ReactElement {
  const [revealed, setRevealed] = useState(false);
  const dark = onTan ? 'bark' : undefined;
  return (
    <View className={`gap-1 ${className}`}>
      {!hideLabel && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="label" tone={dark} aria-hidden>
            {required ? `${label} *` : label}
          </Text>
          {aside}
        </View>
      )}
      <View className="justify-center">
        <TextInput
          aria-label={label}
          aria-required={required}
          aria-invalid={Boolean(error)}
          placeholderTextColor={COLORS.quiet}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={`rounded-xl border bg-field py-2.5 font-serif text-lg text-ink ${error ? 'border-danger' : 'border-edge'} ${icon ? 'pl-11' : 'pl-3'} ${secret ? 'pr-12' : 'pr-3'} ${input.multiline ? 'min-h-24' : 'min-h-12'}`}
          secureTextEntry={secret && !revealed}
          {...input}
        />
        {secret && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            color="quiet"
            className="absolute right-1"
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {icon && (
          <View className="pointer-events-none absolute left-3">
            <Icon name={icon} size={22} color="quiet" />
          </View>
        )}
      </View>
      {error ? (
        <Text role="alert" tone={dark ?? 'danger'}>
          {error}
        </Text>
      ) : (
        Boolean(hint) && (
          <Text variant="small" tone={dark ?? 'quiet'}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}
