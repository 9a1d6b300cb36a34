import beverages from '@assets/products/category-beverages.webp';
import dairy from '@assets/products/category-dairy.webp';
import household from '@assets/products/category-household.webp';
import other from '@assets/products/category-other.webp';
import personalCare from '@assets/products/category-personal-care.webp';
import produce from '@assets/products/category-produce.webp';
import snacks from '@assets/products/category-snacks.webp';
import spices from '@assets/products/category-spices.webp';
import staples from '@assets/products/category-staples.webp';

import { Category } from '@/api/generated';

/** Every category, in display order. */
export const CATEGORIES = Object.values(Category);

export const CATEGORY_IMAGES: Record<Category, number> = {
  staples,
  dairy,
  produce,
  snacks,
  beverages,
  spices,
  household,
  personal_care: personalCare,
  other,
};
