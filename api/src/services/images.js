import sharp from 'sharp';
import { LONGEST_IMAGE_EDGE } from '../../../common/files.js';
import { limits } from '../../../common/limits.js';
import { tooLarge } from '../errors.js';

// Uploads are read from disk, and reach the readers of plain pictures only. SVG is read from memory alone, for signatures that we draw.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif', 'Tiff', 'Heif', 'SvgBuffer'].map((format) => `VipsForeignLoad${format}`) });
// The cache would keep deleted uploads open.
sharp.cache(false);

const PHOTO_QUALITY = 85;

// Raw camera files look like TIFF, and a fax has many pages: writing either again would lose most of it.
const survivesShrinking = ({ format, pages = 1, compression }, name) =>
  format === 'tiff' ? pages === 1 && /\.tiff?$/i.test(name) : compression !== 'hevc';

/** The bytes of an image over the size limit, shrunk and the right way up, in its own format. Null for any other file. */
export const shrunkImage = async ({ path, name }) => {
  const image = await sharp(path, { limitInputPixels: false })
    .metadata()
    .catch(() => null);
  if (!image) return null;
  if (image.width * image.height > limits.imagePixels) throw tooLarge(`This image is over the limit of ${limits.imagePixels / 1e6} megapixels.`);
  if (Math.max(image.width, image.height) <= LONGEST_IMAGE_EDGE || !survivesShrinking(image, name)) return null;

  const options = { jpeg: { quality: PHOTO_QUALITY }, webp: { quality: PHOTO_QUALITY }, heif: { compression: 'av1', effort: 0 } };
  return (
    sharp(path, { animated: image.pages > 1, autoOrient: true, limitInputPixels: limits.imagePixels, failOn: 'error' })
      .resize(LONGEST_IMAGE_EDGE, LONGEST_IMAGE_EDGE, { fit: 'inside' })
      .toFormat(image.format, options[image.format])
      .toBuffer()
      // A damaged image is still someone's document, and is kept as it came.
      .catch(() => null)
  );
};
