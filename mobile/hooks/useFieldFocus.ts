import { useEffect, useRef } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

interface FormState {
  errors: Partial<Record<string, unknown>>;
  submitCount: number;
  isSubmitting: boolean;
}

interface FieldFocus<Name> {
  /** A field's `ref`. */
  hold(name: Name): (input: TextInput | null) => void;
  focus(name: Name): () => void;
}

/** Moves between a form's fields. A refused save goes to its first mistake, which may be out of sight. */
export function useFieldFocus<Name extends string>(
  { errors, submitCount, isSubmitting }: FormState,
  names: readonly Name[],
): FieldFocus<Name> {
  const inputs = useRef(new Map<Name, TextInput | null>());
  const answered = useRef(submitCount);
  const faulty = names.find((name) => errors[name]);
  useEffect(() => {
    if (isSubmitting || answered.current === submitCount) return;
    answered.current = submitCount;
    if (faulty) inputs.current.get(faulty)?.focus();
  }, [faulty, isSubmitting, submitCount]);
  return {
    hold: (name) => (input) => void inputs.current.set(name, input),
    focus: (name) => () => inputs.current.get(name)?.focus(),
  };
}

/** Spread on a field whose Enter key moves on, keeping the keyboard open. */
export function enterGoesTo(next: () => void): TextInputProps {
  return { returnKeyType: 'next', blurOnSubmit: false, onSubmitEditing: next };
}
