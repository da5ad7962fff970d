import { catalog } from './catalog';
import { common } from './common';
import { preview } from './preview';

export const en = {
  catalog,
  common,
  preview,
};
