import type {ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {CORNER_RADIUS, createStylesHook} from '../../helpers/theme';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

const MIN_SQUARE_WIDTH = 88;

export interface Choice<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
  illustration?: ReactNode;
}

const useStyles = createStylesHook(colors => ({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  square: {
    flexGrow: 1,
    minHeight: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 16,
    borderWidth: 2,
    borderRadius: CORNER_RADIUS,
    borderColor: colors.accent,
  },
  selectedSquare: {backgroundColor: colors.accent},
  label: {fontSize: 14, lineHeight: 18, maxWidth: '100%'},
  checkMark: {position: 'absolute', top: 2, right: 2},
}));

interface ChoiceSquaresProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  choices: Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
}

/** A single choice among a few options, as large targets. */
export const ChoiceSquares = <Value extends string | number>({
  label,
  choices,
  value,
  onChange,
  disabled,
}: ChoiceSquaresProps<Value>) => {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {choices.map(choice => {
        const isSelected = choice.value === value;
        const contentColor = isSelected ? 'onAccent' : 'text';
        return (
          <Touchable
            key={choice.value}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onChange(choice.value)}
            style={[
              styles.square,
              {flexBasis: MIN_SQUARE_WIDTH * fontScale},
              isSelected && styles.selectedSquare,
            ]}>
            {choice.illustration}
            {choice.icon && <Icon name={choice.icon} color={contentColor} />}
            <Text bold centered color={contentColor} style={styles.label}>
              {choice.label}
            </Text>
            {choice.caption ? (
              <Text
                variant="caption"
                centered
                color={isSelected ? 'onAccent' : 'secondaryText'}>
                {choice.caption}
              </Text>
            ) : null}
            {isSelected && (
              <View style={styles.checkMark}>
                <Icon name="check" color="onAccent" size={14} />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
};
