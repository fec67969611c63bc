import { strFromU8, unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { addDays } from '../../../../common/dates.js';
import { badInput, Refusal, tooLarge } from '../../errors.js';

const MOST_UNPACKED_BYTES = 200 * 1024 * 1024;
const DAYS_FROM_1900_TO_1904 = 1462;

/** Old Mac workbooks count their days from 1904, and say so with "1" or "true". */
const flagFor1904 = (bytes) => {
  let unpacked = 0;
  const filter = ({ name, originalSize }) => {
    unpacked += originalSize;
    if (unpacked > MOST_UNPACKED_BYTES) throw tooLarge('This workbook is over the limit of 200 MB when unpacked. Save only the list.');
    return name === 'xl/workbook.xml';
  };
  return strFromU8(unzipSync(bytes, { filter })['xl/workbook.xml']).match(/date1904="(1|true)"/)?.[1];
};

/** A workbook's sheets. `daysLater` is to be added to a date that stands in a cell as a plain number. */
export const readWorkbook = async (bytes) => {
  try {
    const flag = flagFor1904(bytes);
    const daysLater = flag ? DAYS_FROM_1900_TO_1904 : 0;
    // read-excel-file allows for "1" by itself.
    const asText = (cell) => (cell instanceof Date ? addDays(cell.toISOString(), flag === 'true' ? daysLater : 0) : String(cell ?? ''));
    return (await readExcelFile(bytes)).map(({ sheet, data }) => ({ name: sheet, daysLater, rows: data.map((cells) => cells.map(asText)) }));
  } catch (error) {
    throw error instanceof Refusal ? error : badInput({ file: 'This file is damaged, or is not an Excel workbook. Save it again as XLSX or CSV.' });
  }
};
