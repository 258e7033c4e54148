import {useMemo, useState} from 'react';
import {useIntl} from 'react-intl';
import type {CatchSummary} from '../../database/catches/localCatch';
import {type MapMarker, MAX_MAP_ZOOM} from '../../device/mapView';
import {useDateFormat} from '../../helpers/useDateFormat';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {useAppNavigation} from '../../navigation/hooks';
import {fitCamera} from './cameraGeometry';
import {
  type CatchCluster,
  createClusterIndex,
  hasLocation,
  type LocatedCatch,
  queryClusters,
} from './catchClusters';
import {ClusterIcon, PinIcon} from './MarkerIcons';
import {messages} from './messages';
import {SpotSheet} from './SpotSheet';
import type {MapViewport} from './useMapViewport';

/** Returns the pins and clusters in view, and the sheet that a cluster of one spot opens. */
export const useCatchMarkers = (
  catches: CatchSummary[],
  viewport: MapViewport,
) => {
  const intl = useIntl();
  const navigation = useAppNavigation();
  const getSpeciesName = useSpeciesName();
  const {formatDate} = useDateFormat();
  const index = useMemo(
    () => createClusterIndex(catches.filter(hasLocation)),
    [catches],
  );
  const [spotCatches, setSpotCatches] = useState<CatchSummary[] | null>(null);

  const openCatch = (catchId: string) => {
    setSpotCatches(null);
    navigation.navigate('CatchDetail', {catchId});
  };

  const openCluster = (cluster: CatchCluster) => {
    const expansionZoom = cluster.getExpansionZoom();
    if (expansionZoom > MAX_MAP_ZOOM) {
      setSpotCatches(cluster.listCatches());
    } else {
      const {center, zoom} = fitCamera(cluster.listCatches(), viewport.size);
      viewport.moveCamera({center, zoom: Math.max(zoom, expansionZoom)});
    }
  };

  const createClusterMarker = (cluster: CatchCluster): MapMarker => ({
    id: `cluster-${cluster.id}-${cluster.count}`,
    coordinates: cluster.coordinates,
    icon: <ClusterIcon count={cluster.count} />,
    anchor: 'center',
    accessibilityLabel: intl.formatMessage(messages.cluster, {
      count: cluster.count,
    }),
    onPress: () => openCluster(cluster),
  });

  const createPinMarker = (fish: LocatedCatch): MapMarker => ({
    id: fish.id,
    coordinates: fish,
    icon: <PinIcon />,
    anchor: 'bottom',
    accessibilityLabel: intl.formatMessage(messages.pin, {
      species: getSpeciesName(fish.speciesCode),
      date: formatDate(fish.capturedAt, fish.utcOffsetMinutes),
    }),
    onPress: () => openCatch(fish.id),
  });

  return {
    markers: queryClusters(
      index,
      viewport.drawnBounds,
      viewport.camera.zoom,
    ).map(item =>
      'count' in item ? createClusterMarker(item) : createPinMarker(item),
    ),
    spotSheet: spotCatches && (
      <SpotSheet
        catches={spotCatches}
        onOpenCatch={openCatch}
        onClose={() => setSpotCatches(null)}
      />
    ),
  };
};
