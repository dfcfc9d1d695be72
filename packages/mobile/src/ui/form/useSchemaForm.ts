import type { DefaultValues, FieldValues, UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { showErrorToast } from '../toast';
import { useIsMounted } from '../useIsMounted';

export interface SchemaFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, Values>;
  defaultValues: Values;
  onSubmit: (output: Output) => Promise<unknown>;
}

export interface SchemaForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Validates and submits. A call during a submit is ignored. */
  submit: () => Promise<void>;
  /** The rejection of the last submit, for an `ErrorNotice`. The typed values are kept. */
  submitError: unknown;
}

export function useSchemaForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: SchemaFormOptions<Values, Output>): SchemaForm<Values, Output> {
  const form = useForm({ resolver: zodResolver(schema), defaultValues: defaultValues as DefaultValues<Values> });
  const [submitError, setSubmitError] = useState<unknown>(null);
  const isSubmittingRef = useRef(false);
  const isMounted = useIsMounted();

  /** The user can leave during a submit, and then has no form to show the error. */
  function reportError(error: unknown): void {
    if (isMounted()) setSubmitError(error);
    else showErrorToast(error);
  }

  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    setSubmitError(null);
    await form.handleSubmit(onSubmit)().catch(reportError);
    isSubmittingRef.current = false;
  }

  return { form, submit: submitForm, submitError };
}
