import {useIntl, type MessageDescriptor} from 'react-intl';
import type {ChipProps, ChipTone} from '../../components/Chip';
import type {IconName} from '../../components/Icon';
import type {CatchSummary} from '../../database/catches/localCatch';
import {useSpeciesName} from '../../helpers/useSpeciesName';
import {useUnitFormat} from '../../helpers/useUnitFormat';
import {messages as reviewMessages} from '../catch-review/messages';
import {messages} from './messages';

interface StatusChip {
  isShown: (fish: CatchSummary, isPersonalBest: boolean) => boolean;
  message: MessageDescriptor;
  tone: ChipTone;
  icon: IconName;
}

/** In order of priority: a tile shows only the first that applies. */
const STATUS_CHIPS: StatusChip[] = [
  {
    isShown: fish => fish.syncState === 'refused',
    message: messages.refused,
    tone: 'failure',
    icon: 'exclamation-circle',
  },
  {
    isShown: fish => fish.status === 'failed',
    message: messages.notMeasured,
    tone: 'failure',
    icon: 'exclamation-circle',
  },
  {
    isShown: fish => fish.syncState === 'waiting_for_marker',
    message: messages.needsMarker,
    tone: 'progress',
    icon: 'aim',
  },
  {
    isShown: fish => fish.syncState === 'measuring',
    message: reviewMessages.measuring,
    tone: 'progress',
    icon: 'sync',
  },
  {
    isShown: fish => fish.needsSpecies,
    message: messages.needsSpecies,
    tone: 'progress',
    icon: 'question-circle',
  },
  {
    isShown: fish => fish.syncState === 'queued',
    message: messages.pending,
    tone: 'progress',
    icon: 'cloud-sync',
  },
  {
    isShown: fish => !fish.isSaved,
    message: messages.notSaved,
    tone: 'progress',
    icon: 'eye',
  },
  {
    isShown: (_fish, isPersonalBest) => isPersonalBest,
    message: messages.personalBest,
    tone: 'progress',
    icon: 'star',
  },
];

/** Returns a tile's chips: species, length and status, each if the catch has one. */
export const useCatchChips = (
  fish: CatchSummary,
  isPersonalBest: boolean,
): ChipProps[] => {
  const intl = useIntl();
  const getSpeciesName = useSpeciesName();
  const {formatLength} = useUnitFormat();
  const chips: ChipProps[] = [];

  if (fish.status === 'measured' && !fish.needsSpecies) {
    chips.push({tone: 'species', label: getSpeciesName(fish.speciesCode)});
  }
  if (fish.lengthMm !== null) {
    chips.push({tone: 'figure', label: formatLength(fish.lengthMm)});
  }
  const status = STATUS_CHIPS.find(({isShown}) =>
    isShown(fish, isPersonalBest),
  );
  if (status) {
    chips.push({
      tone: status.tone,
      icon: status.icon,
      label: intl.formatMessage(status.message),
    });
  }
  return chips;
};
