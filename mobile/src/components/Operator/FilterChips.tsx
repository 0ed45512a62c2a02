import type { ReactElement } from 'react';
import { Chip } from '../Chip';
import { Row } from '../Flex';

interface FilterChipsProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function FilterChips<Value>({
  label,
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  return (
    <Row wrap gap="sm" role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
