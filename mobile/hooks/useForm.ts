import { useFormik, type FormikErrors, type FormikHelpers } from 'formik';
import { useRef } from 'react';
import type { z } from 'zod';

type Formik<Values extends object> = ReturnType<typeof useFormik<Values>>;
type TextKeys<Values> = {
  [K in keyof Values]: Values[K] extends string ? K : never;
}[keyof Values] &
  string;

export interface TextBinding {
  value: string;
  error?: string;
  onChangeText(text: string): void;
  onBlur(): void;
}

export type Form<Values extends object> = Formik<Values> & {
  /** Spread on a `TextField`. */
  text(name: TextKeys<Values>): TextBinding;
  /** Submits, ignoring a second tap while the first is under way. */
  submit(): void;
};

/** Formik, checked by a zod schema. `onSubmit` gets the schema's output. */
export function useForm<Values extends object, Output>(options: {
  initialValues: Values;
  schema: z.ZodType<Output>;
  onSubmit(output: Output, helpers: FormikHelpers<Values>): Promise<unknown>;
}): Form<Values> {
  const { initialValues, schema, onSubmit } = options;
  const submitting = useRef(false);
  const formik = useFormik<Values>({
    initialValues,
    validate: (values) => {
      const errors: Record<string, string> = {};
      for (const { path, message } of schema.safeParse(values).error?.issues ?? [])
        errors[String(path[0])] ??= message;
      return errors as FormikErrors<Values>;
    },
    onSubmit: (values, helpers) => onSubmit(schema.parse(values), helpers),
  });
  return {
    ...formik,
    text: (name) => ({
      value: formik.values[name] as string,
      error: formik.touched[name] ? (formik.errors[name] as string | undefined) : undefined,
      onChangeText: (text) => void formik.setFieldValue(name, text),
      // Passing through an empty field is no mistake yet, and a new error would move the buttons.
      onBlur: () => void (formik.values[name] && formik.setFieldTouched(name)),
    }),
    submit: () => {
      if (submitting.current) return;
      submitting.current = true;
      void formik.submitForm().finally(() => {
        submitting.current = false;
      });
    },
  };
}
