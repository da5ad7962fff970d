import { catalog } from './catalog';
import { common } from './common';
import { preview } from './preview';
import { reel } from './reel';
import { sharing } from './sharing';
import { cart } from './cart';
import { wishlist } from './wishlist';

export const en = {
  cart,
  catalog,
  common,
  preview,
  reel,
  sharing,
  wishlist,
};
