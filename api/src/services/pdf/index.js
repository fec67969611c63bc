import { Piscina } from 'piscina';
import { MINUTE } from '../../../../common/dates.js';
import { logFailure } from '../../utils/logFailure.js';
import { formatInstantIn } from '../../utils/zonedTime.js';
import { flatten } from './blocks.js';

export * from './blocks.js';
export * from './dates.js';
export { colours, TEXT_WIDTH } from './style.js';

// Setting a long file takes seconds, which the thread that answers requests cannot spare.
const startThreads = () =>
  new Piscina({ filename: new URL('./render.js', import.meta.url).href, minThreads: 0, maxThreads: 2, idleTimeout: MINUTE }).on('error', (error) =>
    logFailure('PDF thread', error)
  );

let threads;
const render = (document) => (threads ??= startThreads()).run(document);

/**
 * Answers with a PDF of the blocks (see blocks.js), under a title, with the organisation's name and page numbers. Not for use in a transaction.
 * `tighter` lists other versions of the blocks, for a document that should have one page: the first to fit is taken.
 */
export const sendPdf = async (response, viewer, { title, subtitle, fileName, blocks, tighter = [] }) => {
  const { name, timeZone } = viewer.organisation;
  const footer = `Confidential · Printed ${formatInstantIn(Date.now(), timeZone)}`;
  const bytes = await render({ title, subtitle, header: name, footer, versions: [blocks, ...tighter].map(flatten) });
  response.attachment(`${fileName.replace(/[\\/:*?"<>|\p{Cc}]/gu, ' ')}.pdf`).send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
};
