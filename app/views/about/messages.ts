import {defineMessages} from '../../i18n/defineMessages';

export const messages = defineMessages({
  title: {id: 'about.title', defaultMessage: 'About'},
  version: {id: 'about.version', defaultMessage: 'Version {version}'},
  dataCredits: {id: 'about.dataCredits', defaultMessage: 'Data'},
  modelCredits: {id: 'about.modelCredits', defaultMessage: 'Models'},
});

export const creditMessages = defineMessages({
  records: {id: 'about.credit.records', defaultMessage: 'Record sizes'},
  recordsDetail: {
    id: 'about.credit.recordsDetail',
    defaultMessage:
      'FishBase (Froese and Pauly, editors), through rOpenSci’s rfishbase, under CC BY-NC. Converted to total length. These are the largest published sizes, not angling or IGFA records.',
  },
  girth: {id: 'about.credit.girth', defaultMessage: 'Girth ratios'},
  girthDetail: {
    id: 'about.credit.girthDetail',
    defaultMessage:
      'Computed from FishShapes v1 (Price and others, 2022), doi:10.5061/dryad.vt4b8gtvf.',
  },
  weather: {id: 'about.credit.weather', defaultMessage: 'Weather'},
  weatherDetail: {
    id: 'about.credit.weatherDetail',
    defaultMessage: 'Weather data by Open-Meteo.com, under CC BY 4.0.',
  },
  maps: {id: 'about.credit.maps', defaultMessage: 'Maps'},
  mapsDetail: {
    id: 'about.credit.mapsDetail',
    defaultMessage:
      'Google Maps Platform. Map data belongs to Google and its suppliers.',
  },
  networks: {
    id: 'about.credit.networks',
    defaultMessage: 'Finding and naming the fish',
  },
  networksDetail: {
    id: 'about.credit.networksDetail',
    defaultMessage:
      'Tailspan’s two networks start from the MobileNetV2 weights that Google publishes with MediaPipe Objectron, under Apache 2.0.',
  },
  training: {id: 'about.credit.training', defaultMessage: 'Training pictures'},
  trainingDetail: {
    id: 'about.credit.trainingDetail',
    defaultMessage:
      'Public collections of anglers’ photos, and fish outlines by the authors of Sashimi (Schwartz and others), A Large-Scale Fish Dataset (Ulucan and others) and Catfish-Segment. Your own pictures are not used.',
  },
  markers: {id: 'about.credit.markers', defaultMessage: 'Finding the marker'},
  markersDetail: {
    id: 'about.credit.markersDetail',
    defaultMessage:
      'The bar carries AprilTag 36h11 tags from the University of Michigan, which OpenCV reads.',
  },
});
