import { useState, type SyntheticEvent } from 'react';

type Checked<Value> =
  { success: true; data: Value } | { success: false; error: { issues: { path: PropertyKey[] }[] } };

export interface Submission {
  text: (name: string) => string;
  data: FormData;
  form: HTMLFormElement;
}

export interface Form {
  onSubmit: (event: SyntheticEvent<HTMLFormElement, SubmitEvent>) => void;
  isWrong: (name: string) => boolean;
}

/** Checks an uncontrolled form against the schema that the server uses, and marks what fails. */
export function useForm<Value>(
  check: (submission: Submission) => Checked<Value>,
  submit: (value: Value, submission: Submission) => void,
): Form {
  const [wrong, setWrong] = useState<unknown[]>([]);
  return {
    isWrong: (name) => wrong.includes(name),
    onSubmit(event): void {
      event.preventDefault();
      const form = event.currentTarget;
      const data = new FormData(form, event.nativeEvent.submitter);
      const submission = { form, data, text: (name: string) => String(data.get(name) ?? '') };
      const checked = check(submission);
      setWrong(checked.success ? [] : checked.error.issues.map(({ path }) => path[0]));
      if (checked.success) submit(checked.data, submission);
    },
  };
}
