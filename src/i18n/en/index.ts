import { account } from './account';
import { addresses } from './addresses';
import { cart } from './cart';
import { catalog } from './catalog';
import { common } from './common';
import { deletion } from './deletion';
import { forms } from './forms';
import { help } from './help';
import { home } from './home';
import { notifications } from './notifications';
import { orders } from './orders';
import { preview } from './preview';
import { product } from './product';
import { reel } from './reel';
import { reviews } from './reviews';
import { search } from './search';
import { sharing } from './sharing';
import { signIn } from './signIn';
import { snap } from './snap';
import { studio } from './studio';
import { wishlist } from './wishlist';

export const en = {
  cart,
  catalog,
  common,
  home,
  product,
  orders,
  preview,
  reel,
  reviews,
  search,
  sharing,
  snap,
  studio,
  wishlist,
  account,
  addresses,
  deletion,
  forms,
  help,
  notifications,
  signIn,
};
