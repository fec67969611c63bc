import sharp from 'sharp';
import { SIGNATURE_ASPECT, signaturePathData } from '../../../common/signature.js';
import { deleteStoredFile, storeFile } from './fileStorage.js';

const WIDTH = 1000;

const drawSignature = (strokes) => {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${WIDTH / SIGNATURE_ASPECT}">
    <path d="${signaturePathData(strokes, WIDTH)}" fill="none" stroke="#1e2437" stroke-width="6" stroke-linecap="round" stroke-linejoin="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: '#ffffff' }).greyscale().png().toBuffer();
};

/**
 * Draws checked strokes as a PNG, stores it, and gives what `save(signaturePath)` gives. The image is deleted again if `save` fails.
 * Drawing is slow, so call this outside a transaction and open one in `save`.
 */
export const withStoredSignature = async (strokes, save) => {
  const signaturePath = await storeFile(await drawSignature(strokes));
  try {
    return await save(signaturePath);
  } catch (error) {
    await deleteStoredFile(signaturePath);
    throw error;
  }
};
