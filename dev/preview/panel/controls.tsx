import type {ReactNode} from 'react';

interface SectionProps {
  title: string;
  children: ReactNode;
}

export const Section = ({title, children}: SectionProps) => (
  <fieldset>
    <legend>{title}</legend>
    {children}
  </fieldset>
);

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export const Checkbox = ({label, isChecked, onChange}: CheckboxProps) => (
  <label>
    <input
      type="checkbox"
      checked={isChecked}
      onChange={event => onChange(event.target.checked)}
    />
    {label}
  </label>
);

interface SelectProps<Value> {
  label: string;
  value: Value;
  options: [value: Value, label: string][];
  onChange: (value: Value) => void;
}

export const Select = <Value,>({
  label,
  value,
  options,
  onChange,
}: SelectProps<Value>) => (
  <label>
    <span>{label}</span>
    <select
      value={String(value)}
      onChange={event => onChange(options[event.target.selectedIndex][0])}>
      {options.map(([optionValue, optionLabel]) => (
        <option key={optionLabel} value={String(optionValue)}>
          {optionLabel}
        </option>
      ))}
    </select>
  </label>
);
