import { Asset } from 'expo-asset';

import { CATEGORY_IMAGES } from '@/lib/constants/categories';
import { ILLUSTRATIONS } from '@/lib/constants/illustrations';

/** A phone has these in its bundle. Hidden elements keep them available in an offline preview. */
export function preloadBundledImages(): void {
  for (const imageModule of [...Object.values(ILLUSTRATIONS), ...Object.values(CATEGORY_IMAGES)]) {
    const image = new Image();
    image.hidden = true;
    image.src = Asset.fromModule(imageModule).uri;
    document.body.append(image);
  }
}
