import allSettled from '@assets/states/all-settled.webp';
import cameraDenied from '@assets/states/camera-denied.webp';
import emptyBills from '@assets/states/empty-bills.webp';
import emptyCart from '@assets/states/empty-cart.webp';
import emptyPantry from '@assets/states/empty-pantry.webp';
import emptyRecipes from '@assets/states/empty-recipes.webp';
import emptyTrips from '@assets/states/empty-trips.webp';
import household from '@assets/states/household.webp';
import invite from '@assets/states/invite.webp';
import noResults from '@assets/states/no-results.webp';
import nutritionGoal from '@assets/states/nutrition-goal.webp';
import offline from '@assets/states/offline.webp';
import serverError from '@assets/states/server-error.webp';
import unreadableBill from '@assets/states/unreadable-bill.webp';

export const ILLUSTRATIONS = {
  allSettled,
  cameraDenied,
  emptyBills,
  emptyCart,
  emptyPantry,
  emptyRecipes,
  emptyTrips,
  household,
  invite,
  noResults,
  nutritionGoal,
  offline,
  serverError,
  unreadableBill,
};

export type IllustrationName = keyof typeof ILLUSTRATIONS;
