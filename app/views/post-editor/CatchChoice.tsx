import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PhotoTile} from '../../components/pictures/PhotoTile';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import type {CatchSummary} from '../../database/catches/localCatch';
import {fixedColors} from '../../helpers/theme';
import {useDateFormat} from '../../helpers/useDateFormat';
import {useFileUri} from '../../helpers/useFileUri';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {useUnitFormat} from '../../helpers/useUnitFormat';

const styles = StyleSheet.create({
  cell: {width: '50%', padding: 1},
  outline: {
    position: 'absolute',
    inset: 1,
    borderWidth: 4,
    borderColor: fixedColors.accentOnBlack,
  },
  badge: {
    position: 'absolute',
    right: 5,
    bottom: 5,
    width: 28,
    height: 28,
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: fixedColors.white,
    backgroundColor: fixedColors.scrim,
  },
  chosenBadge: {
    borderColor: fixedColors.accentOnBlack,
    backgroundColor: fixedColors.accentOnBlack,
  },
});

interface CatchChoiceProps {
  fish: CatchSummary;
  /** The catch's index in the post, or -1 if it is not chosen. */
  slideIndex: number;
  onToggle: (catchId: string) => void;
}

/** Memoized, so that typing the caption renders no tile. */
export const CatchChoice = memo(
  ({fish, slideIndex, onToggle}: CatchChoiceProps) => {
    const getSpeciesName = useSpeciesName();
    const {formatLength} = useUnitFormat();
    const {formatDateTime} = useDateFormat();
    const uri = useFileUri(fish.thumbnailFileName ?? fish.pictureFileName);
    const species = getSpeciesName(fish.speciesCode);
    const length = formatLength(fish.lengthMm ?? 0);
    const captureTime = formatDateTime(fish.capturedAt, fish.utcOffsetMinutes);
    const isChosen = slideIndex >= 0;

    return (
      <Touchable
        role="checkbox"
        aria-checked={isChosen}
        aria-label={[species, length, captureTime].join(', ')}
        onPress={() => onToggle(fish.id)}
        style={styles.cell}>
        <View aria-hidden>
          <PhotoTile uri={uri} title={species} chips={[{label: length}]} />
        </View>
        {isChosen && <View style={styles.outline} />}
        <View style={[styles.badge, isChosen && styles.chosenBadge]}>
          {isChosen && (
            <Text bold centered color="black" allowFontScaling={false}>
              {slideIndex + 1}
            </Text>
          )}
        </View>
      </Touchable>
    );
  },
);
