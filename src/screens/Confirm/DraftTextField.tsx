import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/TextField';
import { MAX_FIELD_LENGTHS } from '../../domain/benefits/detailsSchema';
import type { BenefitDraft } from './useBenefitDraft';

// The fields wrap so that a long value can be checked, but hold one line: "Iced\r\nAmericano"
const LINE_BREAKS = /[\r\n]+/g;

type TextFieldName = keyof typeof MAX_FIELD_LENGTHS;

interface Props {
  draft: BenefitDraft;
  name: TextFieldName;
  /** The field that the return key moves to. */
  nextName?: TextFieldName;
}

export function DraftTextField({ draft, name, nextName }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: draft.form.control,
    name,
  });
  const isCode = name === 'code';

  function describeError(errorType: string): string {
    return errorType === 'too_big'
      ? t('confirm.tooLong', { limit: MAX_FIELD_LENGTHS[name] })
      : t('confirm.titleRequired');
  }

  return (
    <TextField
      ref={field.ref}
      multiline
      scrollEnabled={false}
      label={t(`confirm.field.${name}`)}
      placeholder={t(
        name === 'title' ? 'confirm.titlePlaceholder' : 'confirm.optional',
      )}
      value={draft.values[name]}
      error={fieldState.error && describeError(fieldState.error.type)}
      needsCheck={draft.uncheckedFields.includes(name)}
      isMonospace={isCode}
      autoCapitalize={isCode ? 'none' : 'sentences'}
      autoComplete="off"
      autoCorrect={name === 'note'}
      keyboardType={isCode ? 'numbers-and-punctuation' : 'default'}
      enterKeyHint={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onChangeText={text =>
        draft.editField(name, text.replace(LINE_BREAKS, ' '))
      }
      onSubmitEditing={nextName && (() => draft.form.setFocus(nextName))}
    />
  );
}
