import {type InferType, object, string} from 'yup';
import {idSchema} from '../api/fields';
import {
  MARKER_SPECIFICATIONS,
  MARKER_TYPES,
  type MarkerModel,
  type MarkerType,
} from '../markers/markerModels';
import {parseSerial} from './serial';

/** A registered marker: `GET /products` and the sync kind `product`. */
export interface Product {
  id: string;
  type: MarkerType;
  model: MarkerModel;
  serial: string;
  knownSizeMm: number;
  registeredAt: string;
}

const serialSchema = string()
  .trim()
  .transform(value => parseSerial(value ?? '')?.serial ?? value)
  .required('required')
  .test('serial', 'invalid_serial', value => !value || !!parseSerial(value));

export const productFormSchema = object({
  type: string().required('required').oneOf(MARKER_TYPES, 'invalid_choice'),
  serial: serialSchema.test(
    'serial-type',
    'serial_of_other_type',
    (value, {parent}) => {
      const model = parseSerial(value ?? '')?.model;
      return !model || MARKER_SPECIFICATIONS[model].type === parent.type;
    },
  ),
});

export type ProductForm = InferType<typeof productFormSchema>;

/** `POST /products`; a repeat with the same id returns the existing Product. */
export const productRegistrationSchema = productFormSchema.shape({
  id: idSchema,
});

export type ProductRegistration = InferType<typeof productRegistrationSchema>;

/** `GET /products/bar.pdf`, which needs no session. */
export const barPdfQuerySchema = object({
  serial: serialSchema.test(
    'bar-serial',
    'serial_of_other_type',
    value => (parseSerial(value ?? '')?.model ?? 'bar') === 'bar',
  ),
});

export type BarPdfQuery = InferType<typeof barPdfQuerySchema>;

export const getBarPdfPath = (serial: string): string =>
  `/products/bar.pdf?serial=${encodeURIComponent(serial)}`;

/** Derives the model, type and size from a valid serial. */
export const createProduct = (
  id: string,
  serialText: string,
  registeredAt: string,
): Product => {
  const parsedSerial = parseSerial(serialText);
  if (!parsedSerial) {
    throw new Error(`serialText "${serialText}" is not a valid serial`);
  }
  const {type, knownSizeMm} = MARKER_SPECIFICATIONS[parsedSerial.model];
  return {id, type, ...parsedSerial, knownSizeMm, registeredAt};
};
