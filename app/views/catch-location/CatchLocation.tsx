import type {Catch} from '@tailspan/core/catches/catch';

interface CatchLocationProps {
  fish: Pick<Catch, 'id'>;
}

export const CatchLocation = (_props: CatchLocationProps) => null;
