import { burialRegister, type RegisterOrder } from '@cemetery/core/reports/register';
import { readYearSpan, selectBurials } from '@cemetery/core/reports/registerScope';
import { describeVolume, volumesOf } from '@cemetery/core/reports/volumes';
import { countOf } from '@cemetery/core/text/phrases';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Callout } from '@/components/ui/Callout';
import { Checkbox } from '@/components/ui/Checkbox';
import { Picker } from '@/components/ui/Picker';
import { Segmented } from '@/components/ui/Segmented';
import { TextField } from '@/components/ui/TextField';
import { useLedger } from '@/hooks/useLedger';
import { PrintScreen } from './PrintScreen';

const ORDERS = [
  { value: 'surname', label: 'Surname' },
  { value: 'date', label: 'Date' },
  { value: 'location', label: 'Location' },
] as const;
const YEAR_INPUT = {
  inputMode: 'numeric',
  maxLength: 4,
  placeholder: 'Any',
  className: 'flex-1',
} as const;

export function RegisterScreen(): ReactElement {
  const ledger = useLedger();
  const [choices, setChoices] = useState({
    sectionId: null as string | null,
    from: '',
    to: '',
    order: 'surname' as RegisterOrder,
    veteransOnly: false,
    inscriptions: false,
    plans: false,
    volume: 1,
  });
  const choose = (change: Partial<typeof choices>): void =>
    setChoices({ ...choices, volume: 1, ...change });
  const { faults, ...years } = readYearSpan(choices.from, choices.to);
  const options = { ...choices, ...years };
  const sound = !faults.from && !faults.to;
  const { burials, omissions } = selectBurials(ledger, options);
  const volumes = volumesOf(burials.length).map((volume, _, { length }) => ({
    value: volume.number,
    label: describeVolume(volume, length),
  }));
  const inVolumes = volumes.length > 1 ? `, in ${volumes.length} volumes` : '';
  const sections = [
    { value: null, label: 'The whole cemetery' },
    ...ledger.sections.map(({ id, name }) => ({ value: id, label: name })),
  ];

  return (
    <PrintScreen
      title="Burial register"
      summary={sound ? countOf(burials.length, 'burial') + inVolumes : 'Check the years'}
      compose={sound ? (printing) => burialRegister(ledger, options, printing) : null}
    >
      <Picker<string | null>
        label="Section"
        options={sections}
        value={choices.sectionId}
        onChange={(sectionId) => choose({ sectionId })}
      />
      <View className="flex-row gap-3">
        <TextField
          label="From year"
          {...YEAR_INPUT}
          value={choices.from}
          error={faults.from}
          onChangeText={(from) => choose({ from })}
        />
        <TextField
          label="To year"
          {...YEAR_INPUT}
          value={choices.to}
          error={faults.to}
          onChangeText={(to) => choose({ to })}
        />
      </View>
      {omissions.length > 0 && <Callout>{omissions.join(' ')}</Callout>}
      <Segmented
        label="In order of"
        options={ORDERS}
        value={choices.order}
        onChange={(order) => choose({ order })}
      />
      <View>
        <Checkbox
          label="Veterans only"
          checked={choices.veteransOnly}
          onChange={(veteransOnly) => choose({ veteransOnly })}
        />
        <Checkbox
          label="Print inscriptions"
          checked={choices.inscriptions}
          onChange={(inscriptions) => choose({ inscriptions })}
        />
        <Checkbox
          label="Print a plan of each section"
          checked={choices.plans}
          onChange={(plans) => choose({ plans })}
        />
      </View>
      {inVolumes !== '' && (
        <Picker<number>
          label="Volume to print"
          options={volumes}
          value={choices.volume}
          onChange={(volume) => choose({ volume })}
        />
      )}
    </PrintScreen>
  );
}
