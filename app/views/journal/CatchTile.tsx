import type {StyleProp, ViewStyle} from 'react-native';
import {PhotoTile} from '../../components/pictures/PhotoTile';
import type {CatchSummary} from '../../database/catches/localCatch';
import {useDateFormat} from '../../helpers/useDateFormat';
import {useFileUri} from '../../helpers/useFileUri';
import {useAppNavigation} from '../../navigation/hooks';
import {useCatchChips} from './useCatchChips';

export interface CatchTileProps {
  fish: CatchSummary;
  isPersonalBest?: boolean;
  /** Defaults to opening Catch Detail. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export const CatchTile = ({
  fish,
  isPersonalBest = false,
  onPress,
  style,
}: CatchTileProps) => {
  const navigation = useAppNavigation();
  const {formatDateTime} = useDateFormat();
  const uri = useFileUri(fish.thumbnailFileName ?? fish.pictureFileName);
  const chips = useCatchChips(fish, isPersonalBest);
  const openDetail = () =>
    navigation.navigate('CatchDetail', {catchId: fish.id});

  return (
    <PhotoTile
      uri={uri}
      title={formatDateTime(fish.capturedAt, fish.utcOffsetMinutes)}
      titleIcons={fish.mediaType === 'video' ? ['video-camera'] : []}
      chips={chips}
      onPress={onPress ?? openDetail}
      style={style}
      testID="catch-tile"
    />
  );
};
