import { FlatList } from 'react-native';
import { BottomSheet } from './BottomSheet';
import { Divider } from './Divider';
import { OptionRow } from './OptionRow';

/**
 * A single choice in a bottom sheet. It closes after a selection.
 *
 * @param {{ options: { value: string, title: string }[] }} props An option's other fields are OptionRow props.
 */
export function PickerSheet({ isVisible, title, options, value, onSelect, onClose }) {
  function selectOption(optionValue) {
    onSelect(optionValue);
    onClose();
  }

  return (
    <BottomSheet isVisible={isVisible} title={title} onClose={onClose}>
      <FlatList
        role="radiogroup"
        data={options}
        keyExtractor={(option) => option.value}
        ItemSeparatorComponent={Divider}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        renderItem={({ item: { value: optionValue, ...rowProps } }) => (
          <OptionRow {...rowProps} isSelected={optionValue === value} onPress={() => selectOption(optionValue)} />
        )}
      />
    </BottomSheet>
  );
}
