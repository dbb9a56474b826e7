import { useId, type ReactNode } from 'react';

export function OutputRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}) {
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <output id={id}>{children}</output>
    </div>
  );
}

interface SelectRowProps<Value extends string> {
  label: string;
  /** The text of each option, keyed by its value. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

export function SelectRow<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectRowProps<Value>) {
  const id = useId();
  return (
    <div className="row">
      <label htmlFor={id}>{label}</label>
      <select
        id={id}
        onChange={event => onChange(event.target.value as Value)}
        value={value}
      >
        {Object.entries<string>(options).map(([optionValue, text]) => (
          <option key={optionValue} value={optionValue}>
            {text}
          </option>
        ))}
      </select>
    </div>
  );
}
