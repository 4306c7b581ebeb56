import { valibotResolver } from '@hookform/resolvers/valibot';
import type { Schemas } from '@lintel/api-client';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import type strings from '../../locales/en/passes';
import {
  createPassFormSchema,
  getDefaultValues,
  type PassFormContext,
  type PassFormValues,
} from '../../services/passes/passForm';
import { MAX_DURATION_MS } from '../../services/passes/passWindow';
import { usePassText } from './usePassText';

type FieldName = keyof PassFormValues;
type ValidationKey = keyof typeof strings.validation;

// These depend on one another, so any change validates them all. An untouched label waits for Save.
const DEPENDENT_FIELDS: FieldName[] = ['entranceIds', 'customWindow', 'weekly', 'maxUses'];

export interface PassFields {
  values: PassFormValues;
  updateValues: (changes: Partial<PassFormValues>) => void;
  getError: (name: FieldName) => string | undefined;
}

interface PassForm
  extends PassFields, Pick<UseFormReturn<PassFormValues>, 'control' | 'handleSubmit'> {
  isRejected: boolean;
  /** True once leaving would lose more than a tap or two. */
  hasInput: boolean;
}

export function usePassForm(context: PassFormContext, template?: Schemas['Pass']): PassForm {
  const { t, formatters } = usePassText(context.timeZone);
  const [defaultValues] = useState(() => getDefaultValues(context, Date.now(), template));
  const { control, formState, handleSubmit, setValue, trigger } = useForm({
    resolver: valibotResolver(createPassFormSchema(context)),
    defaultValues,
    mode: 'onChange',
  });
  const values = useWatch({ control, compute: (current: PassFormValues) => current });
  const { errors, isSubmitted } = formState;

  return {
    control,
    handleSubmit,
    values,
    isRejected: isSubmitted && Object.keys(errors).length > 0,
    hasInput:
      values.label.trim() !== defaultValues.label ||
      values.maxUses !== defaultValues.maxUses ||
      values.isWeekly !== defaultValues.isWeekly ||
      values.preset === 'custom',
    updateValues(changes) {
      for (const [name, value] of Object.entries(changes)) setValue(name as FieldName, value);
      void trigger(DEPENDENT_FIELDS);
    },
    getError(name) {
      const key = errors[name]?.message as ValidationKey | undefined;
      if (key !== 'windowTooLong') return key && t(`validation.${key}`);
      const latestEnd = formatters.formatDateTime(values.customWindow.startMs + MAX_DURATION_MS);
      return t('validation.windowTooLong', { latestEnd });
    },
  };
}
