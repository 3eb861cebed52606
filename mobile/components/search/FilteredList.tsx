import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { TextField } from '@/components/ui/TextField';

/** Each keystroke redraws every line that is kept ready. */
const DRAWN_AHEAD = 100;
const FROM_THE_TOP = { disabled: true };

interface Props<T> extends Pick<FlashListProps<T>, 'renderItem' | 'getItemType' | 'extraData'> {
  label: string;
  placeholder: string;
  filter: string;
  onFilter(text: string): void;
  /** Stands at the right of the field. */
  beside?: ReactNode;
  /** Stands between the field and the list. */
  above?: ReactNode;
  data: readonly T[];
  /** Stands in for an empty list. */
  empty: ReactElement;
}

/** A box to type in, over a list of any length. For a `Screen` with `fill`. */
export function FilteredList<T>({
  label,
  placeholder,
  filter,
  onFilter,
  beside,
  above,
  empty,
  ...list
}: Props<T>): ReactElement {
  const flashList = useRef<FlashListRef<T>>(null);
  const isEmpty = list.data.length === 0;
  return (
    <View className="w-full max-w-form flex-1 self-center">
      <View className="gap-2 p-3 pb-2">
        <View className="flex-row items-center gap-2">
          <TextField
            label={label}
            hideLabel
            icon="search-outline"
            className="flex-1"
            placeholder={placeholder}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            clearButtonMode="while-editing"
            returnKeyType="search"
            value={filter}
            onChangeText={(text) => {
              flashList.current?.scrollToOffset({ offset: 0, animated: false });
              onFilter(text);
            }}
          />
          {beside}
        </View>
        {above}
      </View>
      <View className="flex-1">
        {/* It stays mounted while empty, since measuring itself anew would cost a frame. */}
        <FlashList
          ref={flashList}
          drawDistance={DRAWN_AHEAD}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={FROM_THE_TOP}
          {...list}
        />
        {isEmpty && (
          <ScrollView
            className="absolute inset-0"
            contentContainerClassName="grow"
            keyboardShouldPersistTaps="handled"
          >
            {empty}
          </ScrollView>
        )}
      </View>
    </View>
  );
}
