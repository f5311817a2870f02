import { useId, type ComponentProps, type ReactNode } from 'react';

export const CONTROL =
  'min-h-11 w-full rounded-xl border border-border bg-card px-3 py-2 font-normal';

type Props = ComponentProps<'input'> & { label: string; error?: string | false };

export function Field({ label, error, ...input }: Props): ReactNode {
  const id = useId();
  return (
    <div className="min-w-40 flex-1 space-y-1">
      <label htmlFor={id} className="block font-medium">
        {label}
      </label>
      <input
        id={id}
        autoComplete="off"
        aria-invalid={Boolean(error)}
        aria-describedby={error ? `${id}-error` : undefined}
        className={CONTROL}
        {...input}
      />
      {error && (
        <p id={`${id}-error`} role="alert" className="text-error">
          {error}
        </p>
      )}
    </div>
  );
}
