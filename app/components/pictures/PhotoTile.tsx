import {useState} from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {fixedColors} from '../../helpers/theme';
import {Chip, ChipRow, type ChipProps} from '../Chip';
import {Icon, type IconName} from '../Icon';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

export const TILE_ASPECT_RATIO = 4 / 3;

const styles = StyleSheet.create({
  tile: {
    aspectRatio: TILE_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: fixedColors.black,
  },
  strip: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 4,
    backgroundColor: fixedColors.scrim,
  },
  title: {flex: 1},
  chips: {position: 'absolute', left: 4, right: 4, bottom: 4},
});

interface PhotoTileProps {
  uri: string | null | undefined;
  /** The text of the translucent strip, usually a time. */
  title?: string;
  titleIcons?: IconName[];
  chips?: ChipProps[];
  onPress?: () => void;
  /** Defaults to the chips' labels and the title. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A letterboxed picture with a strip at the top and chips at the bottom left. */
export const PhotoTile = ({
  uri,
  title,
  titleIcons = [],
  chips = [],
  onPress,
  accessibilityLabel,
  style,
  testID,
}: PhotoTileProps) => {
  const [failedUri, setFailedUri] = useState<string>();
  const defaultLabel = [...chips.map(chip => chip.label), title]
    .filter(Boolean)
    .join(', ');
  const tileProps = {
    'aria-label': accessibilityLabel ?? defaultLabel,
    style: [styles.tile, style],
    testID,
  };

  const content = (
    <>
      {uri && uri !== failedUri ? (
        <Image
          source={{uri}}
          resizeMode="contain"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="picture" color="figure" size={40} />
      )}
      {title ? (
        <View style={styles.strip}>
          <Text
            variant="caption"
            bold
            color="white"
            numberOfLines={1}
            maxFontSizeMultiplier={1.6}
            style={styles.title}>
            {title}
          </Text>
          {titleIcons.map(name => (
            <Icon key={name} name={name} color="white" size={16} />
          ))}
        </View>
      ) : null}
      <View style={styles.chips}>
        <ChipRow>
          {chips.map(chip => (
            <Chip key={chip.label} {...chip} />
          ))}
        </ChipRow>
      </View>
    </>
  );

  return onPress ? (
    <Touchable {...tileProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...tileProps} accessible>
      {content}
    </View>
  );
};
