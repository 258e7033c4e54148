import {memo, useRef} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Icon, type IconName} from '../../components/Icon';
import {TILE_ASPECT_RATIO} from '../../components/pictures/PhotoTile';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {fixedColors} from '../../helpers/theme';
import {commonMessages} from '../../i18n/commonMessages';
import {useAppNavigation} from '../../navigation/hooks';
import {useDeleteCatch} from '../catch-review/useDeleteCatch';
import {CatchTile, type CatchTileProps} from './CatchTile';
import {messages} from './messages';

const PORTRAIT_TILE_ASPECT_RATIO = 5 / 6;

const getTileAspectRatio = (pictureAspectRatio: number | null) =>
  pictureAspectRatio !== null && pictureAspectRatio < 1
    ? PORTRAIT_TILE_ASPECT_RATIO
    : TILE_ASPECT_RATIO;

const styles = StyleSheet.create({
  action: {width: 104, alignItems: 'center', justifyContent: 'center', gap: 4},
});

interface SwipeActionProps {
  icon: IconName;
  label: string;
  color: string;
  onPress: () => void;
}

// Hidden from screen readers, which reach the same actions in Catch Detail.
const SwipeAction = ({icon, label, color, onPress}: SwipeActionProps) => (
  <Touchable
    aria-hidden
    tabIndex={-1}
    onPress={onPress}
    style={[styles.action, {backgroundColor: color}]}>
    <Icon name={icon} color="white" />
    <Text bold centered color="white" maxFontSizeMultiplier={1.3}>
      {label}
    </Text>
  </Touchable>
);

export const SwipeableCatchTile = memo(
  ({fish, isPersonalBest}: Pick<CatchTileProps, 'fish' | 'isPersonalBest'>) => {
    const intl = useIntl();
    const navigation = useAppNavigation();
    const deleteCatch = useDeleteCatch(fish.id);
    const swipeableRef = useRef<SwipeableMethods>(null);
    const isSwiped = useRef(false);

    const handleDelete = () => {
      swipeableRef.current?.close();
      deleteCatch();
    };
    const handlePost = () => {
      swipeableRef.current?.close();
      navigation.navigate('PostEditor', {catchIds: [fish.id]});
    };
    const handlePress = () => {
      if (!isSwiped.current) {
        navigation.navigate('CatchDetail', {catchId: fish.id});
      }
    };

    const renderDeleteAction = () => (
      <SwipeAction
        icon="delete"
        label={intl.formatMessage(commonMessages.delete)}
        color={fixedColors.failure}
        onPress={handleDelete}
      />
    );
    const renderPostAction = () => (
      <SwipeAction
        icon="send"
        label={intl.formatMessage(messages.post)}
        color={fixedColors.verified}
        onPress={handlePost}
      />
    );

    return (
      <Swipeable
        ref={swipeableRef}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={renderDeleteAction}
        renderRightActions={
          fish.status === 'measured' && fish.isSaved
            ? renderPostAction
            : undefined
        }
        onSwipeableOpenStartDrag={() => {
          isSwiped.current = true;
        }}
        onSwipeableClose={() => {
          isSwiped.current = false;
        }}>
        <CatchTile
          fish={fish}
          isPersonalBest={isPersonalBest}
          onPress={handlePress}
          style={{aspectRatio: getTileAspectRatio(fish.pictureAspectRatio)}}
        />
      </Swipeable>
    );
  },
);
