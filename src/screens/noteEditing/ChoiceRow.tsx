import { useState } from 'react';

import { ListRow, RadioRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

interface Props<Value> {
  label: string;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet of all options. */
export function ChoiceRow<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        label={label}
        description={options.find(option => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isList
        isVisible={isOpen}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        {options.map(option => (
          <RadioRow
            key={option.label}
            label={option.label}
            description={option.description}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              setIsOpen(false);
            }}
          />
        ))}
      </Sheet>
    </>
  );
}
