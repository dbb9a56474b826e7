import { zodResolver } from '@hookform/resolvers/zod';
import { useLayoutEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import {
  type DetailsInput,
  detailsSchema,
} from '../../domain/benefits/detailsSchema';
import { EXTRACTED_FIELDS } from '../../domain/extraction/extractBenefitFields';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { ExtractionResult } from '../../types/extraction.types';

type FieldName = keyof DetailsInput;

export interface DraftOptions {
  /** Defaults to empty fields and the account's default offsets. */
  initialValues?: DetailsInput;
  /** May change while the form is open. It fills only the fields that the user has not edited. */
  extraction?: ExtractionResult;
}

export type BenefitDraft = ReturnType<typeof useBenefitDraft>;

export function useBenefitDraft({ initialValues, extraction }: DraftOptions) {
  const offsets = useStoreValue('settings', state => state.defaultOffsets);
  const form = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: initialValues ?? {
      title: '',
      place: '',
      code: '',
      expiresOn: '',
      note: '',
      offsets,
    },
  });
  const { setValue } = form;
  const { errors, isSubmitted, submitCount } = form.formState;
  const [editedFields, setEditedFields] = useState<FieldName[]>([]);

  useLayoutEffect(() => {
    for (const name of EXTRACTED_FIELDS) {
      const value = extraction?.[name];
      if (value !== undefined && !editedFields.includes(name)) {
        setValue(name, value, { shouldValidate: isSubmitted });
      }
    }
  }, [editedFields, extraction, isSubmitted, setValue]);

  function editField(name: FieldName, value: DetailsInput[FieldName]): void {
    setEditedFields(names => (names.includes(name) ? names : [...names, name]));
    setValue(name, value, { shouldValidate: isSubmitted });
  }

  const uncheckedFields: FieldName[] = EXTRACTED_FIELDS.filter(
    name => extraction?.[name] !== undefined && !editedFields.includes(name),
  );

  return {
    form,
    values: form.watch(),
    errors,
    submitCount,
    extraction,
    uncheckedFields,
    isEdited: editedFields.length > 0,
    editField,
  };
}
