import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { limits } from '../../../../common/limits.js';
import { badInput } from '../../errors.js';

const UNICODE = ['utf-8', 'utf-16', 'utf-16-le', 'utf-16-be'];

// Excel saves a plain CSV in the code page of the country. A list of names is too little text to tell code pages apart.
const WESTERN = 'windows-1252';
const countriesByCodePage = {
  'windows-1250': 'AL BA CZ HR HU ME PL RO RS SI SK',
  'windows-1251': 'BG BY MK RU UA',
  'windows-1253': 'CY GR',
  'windows-1254': 'TR',
  'windows-1257': 'EE LT LV',
};
const codePageOf = (country) => Object.keys(countriesByCodePage).find((page) => countriesByCodePage[page].includes(country)) ?? WESTERN;

// What Excel on a Mac saves. It is told from the Western code page too narrowly to be trusted with people's names.
const MAC = 'macroman';

/** A file's text, or null if it is no text. */
export const readText = (bytes, country) => {
  const { encoding } = chardet.detect(bytes, { includeEncodings: [...UNICODE, codePageOf(country), MAC], maxBytes: limits.fileBytes });
  const text = iconv.decode(bytes, encoding ?? 'utf-8');
  // No text holds these, while every picture and PDF does.
  // eslint-disable-next-line no-control-regex
  if (/[\x01-\x08]/.test(text)) return null;
  if (encoding?.toLowerCase() !== MAC) return text;
  throw badInput({ file: 'This file seems to be in an old character encoding, so accents may come out wrong. Save it as “CSV UTF-8” or XLSX.' });
};
