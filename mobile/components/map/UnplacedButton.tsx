import { formatCount } from '@cemetery/core/text/phrases';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';

/** Leads to the burials whose place is unknown, where one can also be recorded. */
export const UnplacedButton = memo(function UnplacedButton({
  count,
}: {
  count: number;
}): ReactElement {
  return (
    <Touchable
      className="shrink items-center justify-center px-1"
      onPress={() => router.push('/burial/unplaced')}
    >
      <Text
        variant="small"
        tone="bark"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        className={`py-1 ${count > 0 ? 'rounded-xl bg-linen px-2' : 'underline'}`}
      >
        {count > 0 ? `${formatCount(count)} unplaced` : 'Unplaced'}
      </Text>
    </Touchable>
  );
});
