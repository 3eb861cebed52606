import type { DeedEntry } from '@cemetery/core/actions/deedsForm';
import { nextDeedNumber } from '@cemetery/core/deeds/numbers';
import { formatPrice, parsePrice } from '@cemetery/core/text/money';
import type { ReactElement } from 'react';
import { DateField } from '@/components/date/DateField';
import { TextField } from '@/components/ui/TextField';
import { enterGoesTo, useFieldFocus } from '@/hooks/useFieldFocus';
import type { Form } from '@/hooks/useForm';
import { useLedger } from '@/hooks/useLedger';
import { RepeatedNumber } from './RepeatedNumber';

interface Props {
  form: Pick<
    Form<DeedEntry>,
    | 'values'
    | 'errors'
    | 'text'
    | 'submitCount'
    | 'isSubmitting'
    | 'getFieldMeta'
    | 'setFieldValue'
    | 'setFieldTouched'
  >;
  /** The deed being edited. */
  ownId?: string;
  autoFocus?: boolean;
}

export function DeedFields({ form, ownId, autoFocus }: Props): ReactElement {
  const ledger = useLedger();
  const { hold, focus } = useFieldFocus(form, [
    'name',
    'deedNumber',
    'purchaseDate',
    'price',
    'contact',
  ]);
  const { currency } = ledger.cemetery;
  const { deedNumber, price } = form.values;
  const { cents } = parsePrice(price);
  return (
    <>
      <TextField
        ref={hold('name')}
        label="Owner’s name"
        required
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        {...enterGoesTo(focus('deedNumber'))}
        {...form.text('name')}
      />
      <TextField
        ref={hold('deedNumber')}
        label="Deed number"
        hint={
          deedNumber === nextDeedNumber(ledger)
            ? 'The next number. Change or clear it for an old deed.'
            : undefined
        }
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        {...enterGoesTo(focus('purchaseDate'))}
        {...form.text('deedNumber')}
      />
      {!form.isSubmitting && <RepeatedNumber deedNumber={deedNumber} ownId={ownId} />}
      <DateField
        ref={hold('purchaseDate')}
        label="Purchased"
        form={form}
        name="purchaseDate"
        onNext={focus('price')}
      />
      <TextField
        ref={hold('price')}
        label={`Price paid (${currency})`}
        hint={cents === null ? undefined : `Read as ${formatPrice(cents, currency)}`}
        inputMode="decimal"
        {...enterGoesTo(focus('contact'))}
        {...form.text('price')}
      />
      <TextField
        ref={hold('contact')}
        label="Contact"
        placeholder="Address, phone or e-mail"
        multiline
        {...form.text('contact')}
      />
    </>
  );
}
