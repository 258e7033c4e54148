import type {ContestDetails} from '@tailspan/core/contests/contest';

export interface ContestFormProps {
  /** The contest as the server has it; absent while creating one. */
  savedContest?: ContestDetails;
}
