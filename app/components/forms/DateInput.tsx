import {clamp} from 'date-fns/clamp';
import {maxTime, minTime} from 'date-fns/constants';
import {useState} from 'react';
import {useIntl} from 'react-intl';
import {View} from 'react-native';
import {useDevice} from '../../device/useDevice';
import {
  createStylesHook,
  MIN_TARGET_SIZE,
  useIsDarkTheme,
} from '../../helpers/theme';
import {useDateFormat} from '../../helpers/useDateFormat';
import {commonMessages} from '../../i18n/commonMessages';
import {Button} from '../Button';
import {ButtonRow} from '../ButtonRow';
import {Dialog} from '../dialogs/Dialog';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';
import {FieldFrame, type FieldFrameProps} from './FieldFrame';

const useStyles = createStylesHook(colors => ({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    borderBottomWidth: 1,
    borderColor: colors.secondaryText,
  },
  value: {flex: 1},
  picker: {alignItems: 'center'},
}));

interface DateInputProps extends FieldFrameProps {
  mode: 'date' | 'datetime';
  value: Date | null;
  onChange: (value: Date) => void;
  /** Adds a Clear button to the picker. */
  onClear?: () => void;
  placeholder?: string;
  minimumDate?: Date;
  maximumDate?: Date;
  disabled?: boolean;
}

/** An underlined field that opens the date picker in a dialog. */
export const DateInput = ({
  mode,
  value,
  onChange,
  onClear,
  placeholder = '',
  minimumDate,
  maximumDate,
  disabled,
  ...frameProps
}: DateInputProps) => {
  const styles = useStyles();
  const intl = useIntl();
  const isDarkTheme = useIsDarkTheme();
  const {DatePicker} = useDevice();
  const {formatDate, formatDateTime} = useDateFormat();
  const [draft, setDraft] = useState<Date | null>(null);

  const formatValue = mode === 'date' ? formatDate : formatDateTime;
  const valueText = value ? formatValue(value) : placeholder;

  const openPicker = () => {
    const date = value ?? new Date();
    setDraft(
      clamp(date, {start: minimumDate ?? minTime, end: maximumDate ?? maxTime}),
    );
  };
  const closePicker = () => setDraft(null);

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        aria-label={`${frameProps.label}, ${valueText}`}
        disabled={disabled}
        onPress={openPicker}
        style={styles.input}>
        <Text color={value ? 'text' : 'secondaryText'} style={styles.value}>
          {valueText}
        </Text>
        <Icon name="calendar" color="secondaryText" size={20} />
      </Touchable>
      {draft && (
        <Dialog title={frameProps.label} onClose={closePicker}>
          <View style={styles.picker}>
            <DatePicker
              accessibilityLabel={frameProps.label}
              colorScheme={isDarkTheme ? 'dark' : 'light'}
              locale={intl.locale}
              maximumDate={maximumDate}
              minimumDate={minimumDate}
              mode={mode}
              onChange={setDraft}
              value={draft}
            />
          </View>
          <ButtonRow>
            <Button
              variant="secondary"
              label={intl.formatMessage(commonMessages.cancel)}
              onPress={closePicker}
            />
            {onClear && value && (
              <Button
                variant="secondary"
                label={intl.formatMessage(commonMessages.clear)}
                onPress={() => {
                  closePicker();
                  onClear();
                }}
              />
            )}
            <Button
              label={intl.formatMessage(commonMessages.done)}
              onPress={() => {
                closePicker();
                onChange(draft);
              }}
            />
          </ButtonRow>
        </Dialog>
      )}
    </FieldFrame>
  );
};
