import { listFieldErrors, type FieldError } from '@gatefold/contract';
import { useRef, useState } from 'react';
import {
  get,
  useForm,
  useWatch,
  type DefaultValues,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import type * as z from 'zod';
import { RequestError } from '@services/api.errors';
import { useRuntime } from '@services/RuntimeContext';
import { useErrorDescription } from './useErrorDescription';
import { useLocalization } from './useLocalization';

/** The props that every input component takes. */
export type FieldBinding<Value, ChangedValue = Value> = {
  value: Value;
  onChange: (value: ChangedValue) => void;
  error?: string;
};

export type FormStatus = {
  submit(): void;
  isSubmitting: boolean;
  isDirty: boolean;
  errorMessage: string | undefined;
};

export type SchemaForm<Values extends FieldValues> = FormStatus & {
  values: Values;
  bindField<Name extends FieldPath<Values>>(name: Name): FieldBinding<FieldPathValue<Values, Name>>;
  setValue<Name extends FieldPath<Values>>(name: Name, value: FieldPathValue<Values, Name>): void;
  resetValues(values: DefaultValues<Values>): void;
};

type FormOptions<Values extends FieldValues> = {
  /** Usually the route's body schema, so that the form and the server share one set of rules. */
  schema: z.ZodType<unknown, Values>;
  defaultValues: NoInfer<DefaultValues<Values>>;
  /** `id` is for the record being created. It is the same for a retry with the same values. */
  onSubmit(values: NoInfer<Values>, id: string): unknown;
};

export function useSchemaForm<Values extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: FormOptions<Values>): SchemaForm<Values> {
  const { randomSource } = useRuntime().device;
  const { t, describeErrorCode } = useLocalization();
  const describeError = useErrorDescription();
  const form = useForm<Values>({ defaultValues });
  const values = useWatch({ control: form.control }) as Values;
  const { errors, isDirty } = form.formState;
  const [isSubmitting, setIsSubmitting] = useState(false);
  const attempt = useRef<{ id: string; valuesJson: string; isRunning: boolean }>(null);
  const boundNames = new Set<string>();

  function showFieldErrors(fieldErrors: readonly FieldError[]): void {
    let formMessage = t('common.checkFields');
    for (const error of [...fieldErrors].reverse()) {
      const name = [...boundNames].find(boundName => `${error.path}.`.startsWith(`${boundName}.`));
      if (name) form.setError(name as FieldPath<Values>, { message: describeErrorCode(error) });
      else formMessage = describeErrorCode(error);
    }
    form.setError('root', { message: formMessage });
  }

  async function submitValues(): Promise<void> {
    if (attempt.current?.isRunning) return;
    form.clearErrors();
    const submittedValues = form.getValues();
    const result = schema.safeParse(submittedValues);
    if (!result.success)
      return showFieldErrors(listFieldErrors(result.error.issues, submittedValues));

    const valuesJson = JSON.stringify(submittedValues);
    const id =
      attempt.current?.valuesJson === valuesJson ? attempt.current.id : randomSource.createId();
    attempt.current = { id, valuesJson, isRunning: true };
    setIsSubmitting(true);
    try {
      await onSubmit(submittedValues, id);
      attempt.current = null;
      form.reset(form.getValues());
    } catch (error) {
      attempt.current = { id, valuesJson, isRunning: false };
      if (error instanceof RequestError && error.problem.errors)
        showFieldErrors(error.problem.errors);
      else form.setError('root', { message: describeError(error) });
    }
    setIsSubmitting(false);
  }

  const setValue: SchemaForm<Values>['setValue'] = (name, value) => {
    form.setValue(name, value, { shouldDirty: true });
    if (errors.root || get(errors, name)) form.clearErrors([name, 'root' as FieldPath<Values>]);
  };

  return {
    values,
    setValue,
    isSubmitting,
    isDirty,
    errorMessage: errors.root?.message,
    submit: () => void submitValues(),
    resetValues: newValues => form.reset(newValues),
    bindField(name) {
      boundNames.add(name);
      return {
        value: get(values, name),
        onChange: value => setValue(name, value),
        error: (get(errors, name) as { message?: string } | undefined)?.message,
      };
    },
  };
}
