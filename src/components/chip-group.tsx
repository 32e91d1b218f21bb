import type { ReactElement } from 'react';

import { Column, Row } from './box';
import { ChoiceChip } from './chip';
import { FieldLabel } from './field-label';

type ChipGroupProps<Value> = {
  label: string;
  isOptional?: boolean;
  options: { value: Value; label: string }[];
  selectedValue: Value;
  onSelect(value: Value): unknown;
};

export function ChipGroup<Value>({
  label,
  isOptional,
  options,
  selectedValue,
  onSelect,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <Column gap="xs">
      <FieldLabel label={label} isOptional={isOptional} />
      <Row role="radiogroup" aria-label={label} gap="xs" isWrapping>
        {options.map((option) => (
          <ChoiceChip
            key={option.label}
            label={option.label}
            isSelected={option.value === selectedValue}
            onPress={() => onSelect(option.value)}
          />
        ))}
      </Row>
    </Column>
  );
}
