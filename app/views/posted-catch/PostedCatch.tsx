import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import {postsApi} from '../../api/postsApi';
import {ZoomablePicture} from '../../components/pictures/ZoomablePicture';
import {Screen} from '../../components/Screen';
import {UnloadedState} from '../../components/states/UnloadedState';
import {PAGE_MARGIN} from '../../helpers/theme';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {useRouteParams} from '../../navigation/hooks';
import {TopBar} from '../../navigation/TopBar';
import {MeasurementOverlay} from '../catch-review/MeasurementOverlay';
import {Measurements} from '../catch-review/Measurements';
import {messages as reviewMessages} from '../catch-review/messages';

const styles = StyleSheet.create({
  figures: {padding: PAGE_MARGIN},
});

/** One catch of a post at full size, with its measurement lines. */
export const PostedCatch = () => {
  const intl = useIntl();
  const getSpeciesName = useSpeciesName();
  const {formatLength} = useUnitFormat();
  const reference = useRouteParams<'PostedCatch'>();
  const {
    data: fish,
    error,
    refetch,
  } = postsApi.useGetPostedCatchQuery(reference);

  if (!fish) {
    return (
      <Screen>
        <UnloadedState error={error} onRetry={refetch} />
      </Screen>
    );
  }

  const {geometry} = fish;
  const length = formatLength(fish.lengthMm);
  const girth = formatLength(fish.girthMm);

  return (
    <Screen padded={false}>
      <TopBar title={getSpeciesName(fish.speciesCode)} />
      <ZoomablePicture
        uri={fish.pictureUrl}
        accessibilityLabel={intl.formatMessage(reviewMessages.picture)}
        aspectRatio={geometry.width / geometry.height}
        renderOverlay={frame => (
          <MeasurementOverlay
            geometry={geometry}
            frame={frame}
            lengthLabel={length}
            girthLabel={intl.formatMessage(reviewMessages.girthLabel, {girth})}
          />
        )}
      />
      <View style={styles.figures}>
        <Measurements fish={fish} />
      </View>
    </Screen>
  );
};
