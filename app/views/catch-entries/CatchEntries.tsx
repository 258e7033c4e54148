import type {Catch} from '@tailspan/core/catches/catch';

interface CatchEntriesProps {
  fish: Pick<Catch, 'id'>;
}

export const CatchEntries = (_props: CatchEntriesProps) => null;
