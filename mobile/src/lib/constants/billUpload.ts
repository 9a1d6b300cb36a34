export const PDF_MIME_TYPE = 'application/pdf';
export const MAX_IMAGE_EDGE_PX = 1600;
export const JPEG_QUALITY_PERCENT = 90;

// Limits of POST /bills/extract that its OpenAPI schema cannot express.
export const MAX_UPLOAD_BYTES = 15_000_000;
export const MAX_UPLOAD_PIXELS = 25_000_000;
