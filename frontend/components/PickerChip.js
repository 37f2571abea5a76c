import { useState } from 'react';
import { joinLabels } from '../utils/formatters';
import { Chip } from './Chip';
import { PickerSheet } from './PickerSheet';

/** A Chip that names the chosen option and opens a PickerSheet. */
export function PickerChip({ title, options, value, isSelected, onSelect }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = options.find((option) => option.value === value)?.title ?? title;
  return (
    <>
      <Chip
        hasMenu
        label={label}
        spokenLabel={joinLabels(title, label)}
        isSelected={isSelected}
        onPress={() => setIsSheetVisible(true)}
      />
      <PickerSheet
        isVisible={isSheetVisible}
        title={title}
        options={options}
        value={value}
        onSelect={onSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
