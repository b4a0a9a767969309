import {
  type DefaultValues,
  type FieldValues,
  type Resolver,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';

import type { FormContext, FormName } from '../lib/schemas/forms';
import { loadValidation } from '../services/load-validation';
import { useFormatter } from './useFormatter';
import { useToday } from './useToday';

/** `Values` is what the controls hold. `Output` is what the schema converts them to. */
export type ValidatedForm<Values extends FieldValues, Output> = UseFormReturn<
  Values,
  FormContext,
  Output
>;

function createLazyResolver<Values extends FieldValues, Output>(
  formName: FormName,
): Resolver<Values, FormContext, Output> {
  return async (values, context, options) => {
    const { FORM_SCHEMAS, joiResolver } = await loadValidation();
    // Joi schemas do not carry their output type.
    const resolver = joiResolver(FORM_SCHEMAS[formName]) as Resolver<Values, FormContext, Output>;
    return resolver(values, context, options);
  };
}

export function useValidatedForm<Values extends FieldValues, Output>(
  formName: FormName,
  initialValues: Values,
  savedDays: FormContext['savedDays'] = [],
): ValidatedForm<Values, Output> {
  const formatter = useFormatter();
  const today = useToday();
  return useForm<Values, FormContext, Output>({
    defaultValues: initialValues as DefaultValues<Values>,
    resolver: createLazyResolver(formName),
    context: { formatter, today, savedDays },
  });
}
