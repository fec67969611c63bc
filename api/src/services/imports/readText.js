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

// What a word saved on a Mac, under DOS or in another country looks like in the Western code page: "JŸrgen", "Sch„fer", "£ukasz".
const GARBLED = new RegExp(
  [
    /\p{L}[\uFFFD\x80-\x9F‚ƒ†‡ˆ‰˜§ŠšŽžŸŒýþð]/u,
    /[\uFFFD\x80-\x9F€ƒ†‡£ŠšŽžŸÝÞ]\p{Ll}/u,
    /\p{L}[„‘“”•–—™‹›³¹¿]\p{Ll}/u,
    /\p{L}Õ\p{L}\p{Ll}/u,
    /(?<![\p{L} ])…\p{Ll}/u,
    /[À-ÿ]{4}/u,
  ]
    .map(({ source }) => source)
    .join('|'),
  'u'
);
const AROUND = 20;

const refuseIfGarbled = (text) => {
  const at = text.search(GARBLED);
  if (at < 0) return;
  const line = text.slice(0, at).split(/\r*\n|\r/).length;
  const example = text.slice(Math.max(0, at - AROUND), at + 1).match(/[^\s,;|"]*$/)[0] + text.slice(at + 1, at + AROUND).match(/^[^\s,;|"]*/)[0];
  throw badInput({
    file: `Line ${line} reads “${example}”: this file is in an old character encoding. Save it as “CSV UTF-8” or XLSX, or export it as UTF-8.`,
  });
};

/** A file's text, or null if it is no text. */
export const readText = (bytes, country) => {
  const { encoding } = chardet.detect(bytes, { includeEncodings: [...UNICODE, codePageOf(country)], maxBytes: limits.fileBytes });
  const text = iconv.decode(bytes, encoding ?? 'utf-8');
  // No text holds these, while every picture and PDF does.
  // eslint-disable-next-line no-control-regex
  if (/[\x01-\x08]/.test(text)) return null;
  if (encoding?.toLowerCase() === WESTERN) refuseIfGarbled(text);
  return text;
};
