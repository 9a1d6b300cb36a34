/** A store's app opens its https links when it is installed; otherwise the browser does. */
const SEARCH_URL_PREFIXES = {
  Blinkit: 'https://blinkit.com/s/?q=',
  Zepto: 'https://www.zeptonow.com/search?query=',
  Instamart: 'https://www.swiggy.com/instamart/search?custom_back=true&query=',
  BigBasket: 'https://www.bigbasket.com/ps/?q=',
  JioMart: 'https://www.jiomart.com/products?q=',
  Amazon: 'https://www.amazon.in/s?k=',
  Flipkart: 'https://www.flipkart.com/search?marketplace=GROCERY&q=',
  DMart: 'https://www.dmart.in/search?searchTerm=',
};

export type Store = keyof typeof SEARCH_URL_PREFIXES;

export const STORES = Object.keys(SEARCH_URL_PREFIXES) as Store[];

export function buildSearchUrl(store: Store, itemName: string): string {
  return SEARCH_URL_PREFIXES[store] + encodeURIComponent(itemName);
}
