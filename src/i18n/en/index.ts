import { catalog } from './catalog';
import { common } from './common';
import { home } from './home';
import { product } from './product';
import { preview } from './preview';
import { reel } from './reel';
import { sharing } from './sharing';
import { cart } from './cart';
import { wishlist } from './wishlist';
import { account } from './account';
import { addresses } from './addresses';
import { deletion } from './deletion';
import { forms } from './forms';
import { help } from './help';
import { notifications } from './notifications';
import { signIn } from './signIn';
import { orders } from './orders';

export const en = {
  cart,
  catalog,
  common,
  home,
  product,
  orders,
  preview,
  reel,
  sharing,
  wishlist,
  account,
  addresses,
  deletion,
  forms,
  help,
  notifications,
  signIn,
};
