import type {PostedCatch} from '@tailspan/core/posts/post';
import {useIntl} from 'react-intl';
import {Pressable, type PressableProps, StyleSheet, View} from 'react-native';
import {Chip, ChipRow} from '../../components/Chip';
import {PhotoTile} from '../../components/pictures/PhotoTile';
import {useDevice} from '../../device/useDevice';
import {fixedColors} from '../../helpers/theme';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {messages} from './messages';

const GRADIENT_COLORS = ['transparent', fixedColors.black];

const styles = StyleSheet.create({
  gradient: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: 4,
    paddingTop: 20,
  },
  // Lighter than other pressed states, because anglers hold a slide to look at it.
  pressed: {opacity: 0.88},
});

interface CarouselSlideProps extends Pick<
  PressableProps,
  'onPress' | 'onLongPress' | 'onPressIn' | 'onPressOut'
> {
  fish: PostedCatch;
  index: number;
  slideCount: number;
  isCurrent: boolean;
  width: number;
}

export const CarouselSlide = ({
  fish,
  index,
  slideCount,
  isCurrent,
  width,
  ...pressHandlers
}: CarouselSlideProps) => {
  const intl = useIntl();
  const {Gradient} = useDevice();
  const getSpeciesName = useSpeciesName();
  const {formatLength, formatWeight} = useUnitFormat();
  const species = getSpeciesName(fish.speciesCode);
  const length = formatLength(fish.lengthMm);
  const weight = intl.formatMessage(messages.estimatedWeight, {
    weight: formatWeight(fish.weightEstG),
  });

  return (
    <Pressable
      {...pressHandlers}
      role="button"
      aria-label={intl.formatMessage(messages.slideLabel, {
        number: index + 1,
        count: slideCount,
        description: [species, length, weight].join(', '),
      })}
      aria-hidden={!isCurrent}
      tabIndex={isCurrent ? 0 : -1}
      style={({pressed}) => [{width}, pressed && styles.pressed]}>
      <View aria-hidden>
        <PhotoTile uri={fish.thumbnailUrl} />
        <Gradient colors={GRADIENT_COLORS} style={styles.gradient}>
          <ChipRow>
            <Chip tone="species" label={species} />
            <Chip tone="verified" icon="safety-certificate" label={length} />
            <Chip label={weight} />
          </ChipRow>
        </Gradient>
      </View>
    </Pressable>
  );
};
