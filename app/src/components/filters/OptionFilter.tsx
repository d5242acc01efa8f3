import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { OptionRow, Sheet } from '../common';
import { FilterButton } from './FilterButton';

export interface FilterOption<Value> {
  label: string;
  description?: string;
  icon?: IconName;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  value: Value;
}

interface OptionFilterProps<Value> {
  title: string;
  /** The first option, which clears the filter. */
  defaultOption: FilterOption<undefined>;
  options: FilterOption<Value>[];
  value: Value | undefined;
  onChange(value: Value | undefined): void;
}

export function OptionFilter<Value>({
  title,
  defaultOption,
  options,
  value,
  onChange,
}: OptionFilterProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value) ?? defaultOption;

  function selectValue(selectedValue: Value | undefined): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <FilterButton
        title={title}
        valueLabel={selectedOption.label}
        isActive={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet visible={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {[defaultOption, ...options].map((option) => (
            <OptionRow
              key={String(option.value)}
              label={option.label}
              description={option.description}
              icon={option.icon}
              leading={option.leading}
              selected={option === selectedOption}
              onPress={() => selectValue(option.value)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
