import { Piscina } from 'piscina';
import { MINUTE } from '../../../../common/dates.js';
import { formatInstantIn } from '../../utils/zonedTime.js';
import { flatten } from './blocks.js';

export * from './blocks.js';
export { colours, TEXT_WIDTH } from './style.js';

// Setting a long file takes seconds, which the thread that answers requests cannot spare.
let threads;
const render = (document) => {
  threads ??= new Piscina({ filename: new URL('./render.js', import.meta.url).href, minThreads: 0, maxThreads: 2, idleTimeout: MINUTE });
  return threads.run(document);
};

/** Answers with a PDF of the blocks (see blocks.js), under a title, with the organisation's name and page numbers. Not for use in a transaction. */
export const sendPdf = async (response, viewer, { title, subtitle, fileName, blocks }) => {
  const { name, timeZone } = viewer.organisation;
  const footer = `Confidential · Printed ${formatInstantIn(Date.now(), timeZone)}`;
  const bytes = await render({ title, subtitle, header: name, footer, blocks: flatten(blocks) });
  response.attachment(`${fileName.replace(/[\\/:*?"<>|\p{Cc}]/gu, ' ')}.pdf`).send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
};
