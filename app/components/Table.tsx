import type {ReactNode} from 'react';
import {View} from 'react-native';
import {createStylesHook, MIN_TARGET_SIZE} from '../helpers/theme';
import {Text, type TextProps} from './Text';
import {Touchable} from './Touchable';

export interface TableColumn {
  title: string;
  /** A fixed width in points. Columns without one share the remainder by flex. */
  width?: number;
  flex?: number;
  align?: 'left' | 'right';
}

const useStyles = createStylesHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  header: {backgroundColor: colors.tableHeader},
  body: {
    minHeight: MIN_TARGET_SIZE,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  highlighted: {backgroundColor: colors.surface},
  rightCell: {alignItems: 'flex-end'},
  rightText: {textAlign: 'right', fontVariant: ['tabular-nums']},
}));

interface TableCellProps extends Pick<TextProps, 'variant' | 'bold'> {
  column: TableColumn;
  content: ReactNode;
}

const TableCell = ({
  column: {width, flex = 1, align},
  content,
  ...textProps
}: TableCellProps) => {
  const styles = useStyles();
  const isRightAligned = align === 'right';
  const isText = typeof content === 'string' || typeof content === 'number';
  return (
    <View
      style={[
        width === undefined ? {flex} : {width},
        isRightAligned && styles.rightCell,
      ]}>
      {isText ? (
        <Text
          {...textProps}
          maxFontSizeMultiplier={1.4}
          style={isRightAligned && styles.rightText}>
          {content}
        </Text>
      ) : (
        content
      )}
    </View>
  );
};

interface TableHeaderProps {
  columns: TableColumn[];
}

export const TableHeader = ({columns}: TableHeaderProps) => {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.header]}>
      {columns.map((column, index) => (
        <TableCell
          key={index}
          column={column}
          content={column.title}
          variant="caption"
          bold
        />
      ))}
    </View>
  );
};

interface TableRowProps extends TableHeaderProps {
  /** One entry per column. Strings and numbers are wrapped in Text. */
  cells: ReactNode[];
  highlighted?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
  testID?: string;
}

/** Separate from TableHeader so that a FlatList can virtualize the rows. */
export const TableRow = ({
  columns,
  cells,
  highlighted,
  onPress,
  accessibilityLabel,
  testID,
}: TableRowProps) => {
  const styles = useStyles();
  const rowProps = {
    'aria-label': accessibilityLabel,
    testID,
    style: [styles.row, styles.body, highlighted && styles.highlighted],
  };
  const content = columns.map((column, index) => (
    <TableCell
      key={index}
      column={column}
      content={cells[index]}
      bold={highlighted}
    />
  ));
  return onPress ? (
    <Touchable {...rowProps} feedback="highlight" onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps} role="row">
      {content}
    </View>
  );
};
