import { renderStrips } from '@/services/device/renderStrips';
import type { ImageService } from '@/services/types';

import { pickFiles } from './files';

export const images: ImageService = {
  pickImages: () => pickFiles(['image/*'], { multiple: true }),
  // expo-image-manipulator also runs in a browser.
  renderStrips,
  // The server renders a PDF that arrives without page images.
  renderPdfPages: async () => [],
};
