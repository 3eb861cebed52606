import { labelAt } from '@cemetery/core/grid/labels';
import { squareIndex, surveySection } from '@cemetery/core/grid/survey';
import type { Ledger } from '@cemetery/core/records/ledger';
import type { Section } from '@cemetery/core/records/types';
import { countOf } from '@cemetery/core/text/phrases';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { HeadingRun, headingsOrigin } from '@/components/map/Headings';
import { MapTile } from '@/components/map/MapTile';
import { Text } from '@/components/ui/Text';
import { useSize } from '@/hooks/useSize';
import { boxOf, PITCH } from '@/lib/map/camera';

const TALLEST = 220;
const CLOSEST = 0.7;
const pitch = PITCH.narrow;

/** The section as it would be drawn, with the plot where counting starts ringed. */
export function SectionPreview(props: { ledger: Ledger; section: Section }): ReactElement {
  const { ledger, section } = props;
  const { rows, cols } = section;
  const [room, measure] = useSize();
  const survey = useMemo(() => surveySection(ledger, section), [ledger, section]);
  const origin = headingsOrigin(section);
  const block = { left: 0, top: 0, right: cols - 1, bottom: rows - 1 };
  const whole = boxOf(pitch, block, 1);
  const across = ((room?.width ?? 0) - origin.x) / whole.width;
  const zoom = Math.min(across, TALLEST / whole.height, CLOSEST);
  const plots = Object.values(survey.counts).reduce((sum, count) => sum + count);

  return (
    <View className="gap-2" onLayout={measure}>
      {zoom > 0 && (
        <View
          aria-hidden
          className="self-center"
          style={{ width: origin.x + whole.width * zoom, height: origin.y + whole.height * zoom }}
        >
          <View className="absolute" style={{ left: origin.x, top: origin.y / 2 }}>
            <HeadingRun axis="x" first={0} last={block.right} {...{ section, pitch, zoom }} />
          </View>
          <View className="absolute" style={{ left: origin.x / 2, top: origin.y }}>
            <HeadingRun axis="y" first={0} last={block.bottom} {...{ section, pitch, zoom }} />
          </View>
          <View className="absolute" style={{ left: origin.x, top: origin.y }}>
            <MapTile
              scene={{ ledger, survey, pitch, zoom }}
              block={block}
              marked={new Set([squareIndex(section, 1, 1)])}
              ticked={false}
            />
          </View>
        </View>
      )}
      <Text tone="quiet" className="text-center" aria-live="polite">
        {countOf(plots, 'plot')}, from {labelAt(section, 1, 1)} to {labelAt(section, rows, cols)}
      </Text>
    </View>
  );
}
