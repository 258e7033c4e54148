import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Sheet} from '../../components/dialogs/Sheet';
import type {Choice} from '../../components/forms/ChoiceSquares';
import type {IconName} from '../../components/Icon';
import {CheckRow} from '../../components/rows/CheckRow';
import {MenuRow} from '../../components/rows/MenuRow';
import {PAGE_MARGIN} from '../../helpers/theme';

const styles = StyleSheet.create({
  choices: {marginTop: -PAGE_MARGIN, marginHorizontal: -PAGE_MARGIN},
});

interface ChoiceRowProps<Value> {
  icon: IconName;
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A menu row that shows a setting, and changes it in a sheet. */
export const ChoiceRow = <Value extends string>({
  icon,
  label,
  choices,
  value,
  onChange,
}: ChoiceRowProps<Value>) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const selectValue = (selectedValue: Value) => {
    setIsSheetOpen(false);
    onChange(selectedValue);
  };

  return (
    <>
      <MenuRow
        icon={icon}
        label={label}
        value={choices.find(choice => choice.value === value)?.label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title={label} onClose={() => setIsSheetOpen(false)}>
          <View role="radiogroup" aria-label={label} style={styles.choices}>
            {choices.map(choice => (
              <CheckRow
                key={choice.value}
                role="radio"
                label={choice.label}
                description={choice.caption}
                checked={choice.value === value}
                onPress={() => selectValue(choice.value)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
};
