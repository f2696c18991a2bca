import { useState } from 'react';
import * as v from 'valibot';
import { ApiError, NetworkError } from '../../sync/errors';
import { useAction } from '../../ui/useAction';

interface Options {
  schema: v.GenericSchema<string>;
  onSubmit(value: string): Promise<unknown>;
  /** Returns the message for a failed request, which is shown beside the field. */
  describeError(error: ApiError | NetworkError): string;
}

interface FieldSubmit {
  submit(text: string): void;
  isBusy: boolean;
  error: string | null;
  clearError(): void;
}

/** Validates the text of a one-field form, then sends it to the server. */
export function useFieldSubmit({ schema, onSubmit, describeError }: Options): FieldSubmit {
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const { run, isBusy } = useAction(async (text: string) => {
    const result = v.safeParse(schema, text);
    setErrorMessage(result.success ? null : result.issues[0].message);
    if (!result.success) return;
    try {
      await onSubmit(result.output);
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof NetworkError)) throw error;
      setErrorMessage(describeError(error));
    }
  }, 'Couldn’t save on this phone. Please try again.');

  return { submit: run, isBusy, error: errorMessage, clearError: () => setErrorMessage(null) };
}
