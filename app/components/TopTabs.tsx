import {View} from 'react-native';
import {createStylesHook, MIN_TARGET_SIZE} from '../helpers/theme';
import {Text} from './Text';
import {Touchable} from './Touchable';

const useStyles = createStylesHook(colors => ({
  bar: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  selectedTab: {borderColor: colors.accent},
}));

interface TopTabsProps<Value> {
  tabs: {value: Value; label: string}[];
  value: Value;
  onChange: (value: Value) => void;
}

export const TopTabs = <Value extends string>({
  tabs,
  value,
  onChange,
}: TopTabsProps<Value>) => {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.bar}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            feedback="highlight"
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}>
            <Text
              bold
              centered
              color={isSelected ? 'accent' : 'secondaryText'}
              maxFontSizeMultiplier={1.4}>
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};
