import type { Section } from '@cemetery/core/records/types';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useLatest } from '@/hooks/useLatest';
import { useSectionEditor } from '@/hooks/useSectionEditor';
import { useSize } from '@/hooks/useSize';
import { ask } from '@/lib/dialogs';

/** Leaves a little of the chip before in sight, to show that the row scrolls. */
const PEEK = 24;
const ROUND = 'border border-bar bg-card';
const NEW = 'new';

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
      style={{ maxWidth: 200, paddingHorizontal: 13 }}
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
  const [room, measureRoom] = useSize();
  const [needed, setNeeded] = useState(0);
  const overflows = room !== null && needed > room.width + 1;
  useEffect(scrollToShown, [scrollToShown, shownId, overflows]);

  async function chooseFromAll(): Promise<void> {
    const choices = sections.map(({ id, name }) => ({
      label: name,
      value: id,
      kind: id === shownId ? ('primary' as const) : ('secondary' as const),
    }));
    const add = { label: 'Add section', value: NEW, kind: 'secondary' as const };
    const picked = await ask({ title: 'Sections', choices: [...choices, add] });
    if (picked === NEW) openEditor();
    else if (picked) onShow(picked);
  }

  return (
    <View className="flex-1 flex-row items-center gap-1.5" onLayout={measureRoom}>
      <ScrollView
        ref={row}
        horizontal
        role="group"
        aria-label="Sections"
        className="shrink grow-0"
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => width > 0 && setNeeded(width)}
        contentContainerClassName="gap-1.5"
      >
        {sections.map((section) => (
          <SectionChip
            // The web reports a change of size only, so a chip that moves is measured afresh.
            key={section.id + section.sortOrder}
            shown={section.id === shownId}
            {...{ section, onShow, onPlaced }}
          />
        ))}
        <IconButton icon="add" label="Add section" className={ROUND} onPress={() => openEditor()} />
      </ScrollView>
      {overflows && (
        <IconButton
          icon="chevron-down"
          label="All sections"
          className={ROUND}
          onPress={chooseFromAll}
        />
      )}
    </View>
  );
});
