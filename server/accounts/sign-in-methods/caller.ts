import type {Language} from '../../http/language.decorator';

/** The origin of a request that sends a code, a link or a notice. */
export interface Caller {
  clientAddress: string;
  language: Language;
}
