import type { ReactNode } from 'react';

interface Props<Value> {
  values: readonly Value[];
  chosen: Value;
  labelOf: (value: Value) => string;
  onChoose: (value: Value) => void;
}

export function Segments<Value extends string>(props: Props<Value>): ReactNode {
  return (
    <div className="inline-flex flex-wrap gap-1 rounded-2xl border border-hairline bg-card p-1">
      {props.values.map((value) => (
        <button
          key={value}
          type="button"
          aria-pressed={value === props.chosen}
          onClick={() => props.onChoose(value)}
          className="min-h-11 rounded-xl px-4 font-semibold text-muted aria-pressed:bg-accent aria-pressed:text-white"
        >
          {props.labelOf(value)}
        </button>
      ))}
    </div>
  );
}
