import type { Ref } from 'react';
import { useController } from 'react-hook-form';
import type { TextInput } from 'react-native';

import type { FormValues, TypedField } from './form';

export function useChoice<Name extends keyof FormValues>(
  name: Name,
): { value: FormValues[Name]; onChange: (value: FormValues[Name]) => void } {
  const { value, onChange } = useController<FormValues>({ name }).field;
  return { value: value as FormValues[Name], onChange };
}

/** The ref lets a failed save bring the first wrong field into view. */
export function useTyped(name: TypedField | 'note'): {
  ref: Ref<TextInput>;
  value: string;
  onChangeText: (text: string) => void;
} {
  const { ref, value, onChange } = useController<FormValues, typeof name>({ name }).field;
  return { ref, value, onChangeText: onChange };
}
