import type { Section } from '@cemetery/core/records/types';
import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useLatest } from '@/hooks/useLatest';
import { useSectionEditor } from '@/hooks/useSectionEditor';

/** Leaves a little of the chip before in sight, to show that the row scrolls. */
const PEEK = 40;

const SectionChip = memo(function SectionChip(props: {
  section: Section;
  shown: boolean;
  onShow(sectionId: string): void;
  onPlaced(sectionId: string, x: number): void;
}) {
  const { section, shown, onShow, onPlaced } = props;
  return (
    <Chip
      label={section.name}
      selected={shown}
      aria-current={shown}
      accessibilityState={{ selected: shown }}
      className="max-w-48"
      onLayout={({ nativeEvent }) => onPlaced(section.id, nativeEvent.layout.x)}
      onPress={() => onShow(section.id)}
    />
  );
});

interface Props {
  sections: readonly Section[];
  shownId: string;
  onShow(sectionId: string): void;
}

export const SectionChips = memo(function SectionChips({
  sections,
  shownId,
  onShow,
}: Props): ReactElement {
  const openEditor = useSectionEditor();
  const row = useRef<ScrollView>(null);
  const places = useRef(new Map<string, number>());
  const scrollToShown = useLatest(() =>
    row.current?.scrollTo({ x: (places.current.get(shownId) ?? 0) - PEEK }),
  );
  const onPlaced = useLatest((sectionId: string, x: number) => {
    places.current.set(sectionId, x);
    if (sectionId === shownId) scrollToShown();
  });
  useEffect(scrollToShown, [scrollToShown, shownId]);

  return (
    <View className="flex-1 flex-row items-center gap-2">
      <ScrollView
        ref={row}
        horizontal
        role="group"
        aria-label="Sections"
        className="shrink grow-0 rounded-3xl"
        contentContainerClassName="gap-2"
      >
        {sections.map((section) => (
          <SectionChip
            // The web reports a change of size only, so a chip that moves is measured afresh.
            key={section.id + section.sortOrder}
            shown={section.id === shownId}
            {...{ section, onShow, onPlaced }}
          />
        ))}
      </ScrollView>
      <IconButton
        icon="add"
        label="Add section"
        className="border border-bar bg-card"
        onPress={() => openEditor()}
      />
    </View>
  );
});
