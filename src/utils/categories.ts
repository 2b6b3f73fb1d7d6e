import type { IconName } from '../components/Icon';
import type { Category } from '../types';

/** In display order. A category's color token is `category-${category}`. */
export const CATEGORY_ICONS: Record<Category, IconName> = {
  us: 'attach-money',
  world: 'public',
  vintage: 'history-edu',
  commemorative: 'workspace-premium',
  errorStar: 'star',
  military: 'military-tech',
  replica: 'toys',
};

export const CATEGORIES = Object.keys(CATEGORY_ICONS) as Category[];
