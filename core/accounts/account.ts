import {type InferType, object, string} from 'yup';
import {UNIT_SYSTEMS, type UnitSystem} from '../units/unitSystem';

export const MAX_DISPLAY_NAME_LENGTH = 40;

/** `GET /account`, `PATCH /account`, and the sync kind `account`. */
export interface Account {
  id: string;
  /** Null until the angler chooses one; never derived from an email. */
  displayName: string | null;
  /** Oldest first; never empty. */
  emails: string[];
  phone: string | null;
  units: UnitSystem;
  createdAt: string;
}

export const unitSystemSchema = string().oneOf(UNIT_SYSTEMS, 'invalid_choice');

export const displayNameSchema = string()
  .transform(value =>
    typeof value === 'string' ? value.replace(/\s+/g, ' ').trim() : value,
  )
  .min(1, 'required')
  .max(MAX_DISPLAY_NAME_LENGTH, 'too_long');

export const accountEditSchema = object({
  displayName: displayNameSchema,
  units: unitSystemSchema,
});

export type AccountEdit = InferType<typeof accountEditSchema>;
