import { execFileSync } from 'node:child_process';

// pdf.js loads parts of itself with import(), which Jest cannot, so it runs in a Node process of its own.
const reader = `
  import { buffer } from 'node:stream/consumers';
  import { extractText, getDocumentProxy } from 'unpdf';
  const document = await getDocumentProxy(new Uint8Array(await buffer(process.stdin)), { verbosity: 0 });
  console.log(JSON.stringify((await extractText(document)).text));`;

/** What a PDF says: `pages` with their line breaks, and all of it as one line of `text`. */
export const readPdf = (bytes) => {
  const pages = JSON.parse(execFileSync(process.execPath, ['--input-type=module', '--eval', reader], { input: bytes, maxBuffer: 2 ** 28 }));
  return { pages, text: pages.join(' ').replace(/\s+/g, ' ') };
};
