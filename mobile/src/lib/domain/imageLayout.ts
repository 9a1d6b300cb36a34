import times from 'lodash/times';

import { MAX_IMAGE_EDGE_PX, MAX_UPLOAD_PIXELS } from '@/lib/constants/billUpload';
import { MAX_BILL_PAGE_COUNT } from '@/lib/constants/limits';

/** A longer image would be too narrow to read once its long edge is MAX_IMAGE_EDGE_PX. */
const MAX_UNCUT_ASPECT_RATIO = 2.5;

export interface Size {
  width: number;
  height: number;
}

/** The steps that turn an image into pages, in order: rotate, resize, crop each strip. */
export interface ImageLayout {
  rotationDegrees: number;
  size: Size;
  strips: { originY: number; height: number }[];
}

function divideIntoStrips(totalHeight: number): ImageLayout['strips'] {
  const stripCount = Math.ceil(totalHeight / MAX_IMAGE_EDGE_PX);
  const getOriginY = (index: number) => Math.round((index * totalHeight) / stripCount);
  return times(stripCount, (index) => ({
    originY: getOriginY(index),
    height: getOriginY(index + 1) - getOriginY(index),
  }));
}

/** Lays out one of `imageCount` images, which share a request's page and pixel limits equally. */
export function computeImageLayout({ width, height }: Size, imageCount: number): ImageLayout {
  const sourceLongEdge = Math.max(width, height);
  const sourceShortEdge = Math.min(width, height);
  const aspectRatio = sourceLongEdge / sourceShortEdge;
  const maxStripCount =
    aspectRatio > MAX_UNCUT_ASPECT_RATIO ? Math.floor(MAX_BILL_PAGE_COUNT / imageCount) : 1;
  const longEdge = Math.floor(
    Math.min(
      sourceLongEdge,
      MAX_IMAGE_EDGE_PX * maxStripCount,
      MAX_IMAGE_EDGE_PX * aspectRatio,
      Math.sqrt((MAX_UPLOAD_PIXELS / imageCount) * aspectRatio),
    ),
  );
  const shortEdge = Math.max(1, Math.floor((longEdge * sourceShortEdge) / sourceLongEdge));
  // The server joins strips from top to bottom, so a wide image is rotated before it is cut.
  const isRotated = width > height && longEdge > MAX_IMAGE_EDGE_PX;
  const size =
    width > height && !isRotated
      ? { width: longEdge, height: shortEdge }
      : { width: shortEdge, height: longEdge };
  return { rotationDegrees: isRotated ? 90 : 0, size, strips: divideIntoStrips(size.height) };
}
