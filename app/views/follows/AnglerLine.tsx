import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../../components/Text';
import {createStylesHook, PAGE_MARGIN} from '../../helpers/theme';

const useStyles = createStylesHook(colors => ({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 64,
    paddingLeft: PAGE_MARGIN,
    paddingRight: 4,
    paddingVertical: 8,
  },
  monogram: {
    width: 40,
    height: 40,
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  texts: {flex: 1},
}));

interface AnglerLineProps {
  displayName: string;
  description?: string;
  /** An IconButton at the end of the line. */
  children: ReactNode;
}

export const AnglerLine = ({
  displayName,
  description,
  children,
}: AnglerLineProps) => {
  const styles = useStyles();
  // Destructuring reads a whole code point, which indexing would split.
  const [initial] = displayName.toUpperCase();
  return (
    <View style={styles.line}>
      <View aria-hidden style={styles.monogram}>
        <Text
          variant="title"
          color="onAccent"
          centered
          allowFontScaling={false}>
          {initial}
        </Text>
      </View>
      <View accessible style={styles.texts}>
        <Text bold numberOfLines={2}>
          {displayName}
        </Text>
        {description ? (
          <Text variant="caption" color="secondaryText">
            {description}
          </Text>
        ) : null}
      </View>
      {children}
    </View>
  );
};
