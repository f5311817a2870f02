import { isErrorCode } from '@ama/contract';
import type { FieldError } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** Words a field's error. A schema's message is a code of the catalogue or a translation key. */
export function useFieldError(error: FieldError | undefined, value: unknown): string | undefined {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  if (!error) return undefined;
  const { message = '', type } = error;
  if (type === 'server') return message;
  if (isErrorCode(message)) return format.code(message);
  if (i18n.exists(message)) return t(message);
  return t(value ? 'ui.fieldInvalid' : 'ui.fieldRequired');
}
