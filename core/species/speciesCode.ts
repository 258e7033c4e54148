import {string} from 'yup';

export const speciesCodeSchema = string()
  .max(80, 'too_long')
  .matches(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'invalid_choice');
