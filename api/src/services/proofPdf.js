import { formatDate } from '../../../common/dates.js';
import { formatMinutes, totalMinutesOf } from '../../../common/workingTime.js';
import { dateIn, formatInstantIn, timeIn } from '../utils/zonedTime.js';
import { signatureBlock } from './clientVoicePdf.js';
import { dotted, facts, heading, rule, space, table, together } from './pdf/index.js';

// A field that the reader may not see is missing, and then prints nothing.
const shown = (value, format) => (value === undefined || value === null ? undefined : format(value));

const recordsTable = ({ records = [], totalMinutes }, timeZone) => {
  const time = (instant) => shown(instant, () => timeIn(instant, timeZone));
  return table({
    columns: [
      { title: 'Date', share: 1.4 },
      { title: 'From', share: 0.7 },
      { title: 'To', share: 0.7 },
      { title: 'Service', share: 3 },
      { title: 'Worker', share: 2 },
      { title: 'Minutes', align: 'right' },
    ],
    rows: records.map(({ start, end, categoryName, specialist, userName, minutes }) => [
      shown(start, () => formatDate(dateIn(start, timeZone))),
      time(start),
      time(end),
      dotted(categoryName, specialist && 'Specialist service'),
      userName,
      minutes,
    ]),
    total: shown(totalMinutes, () => ['Total', '', '', '', '', totalMinutes]),
  });
};

/** The document for a proof and its case, both as the viewer may see them. */
export const proofDocument = (viewer, proof, { clientName, birthDate }) => {
  const { timeZone } = viewer.organisation;
  const moment = (instant) => shown(instant, () => formatInstantIn(instant, timeZone));
  const period = [proof.periodFrom, proof.periodTo].filter(Boolean).map(formatDate).join(' – ');
  const specialistMinutes = totalMinutesOf(proof.records?.filter(({ specialist }) => specialist) ?? []);
  const confirmation = proof.state === 'signed' ? 'Not yet confirmed' : dotted(proof.confirmedByName, moment(proof.confirmedAt));

  return {
    title: 'Proof of service',
    subtitle: dotted(clientName, period),
    fileName: ['Proof of service', proof.periodFrom, proof.periodTo].filter(Boolean).join(' '),
    blocks: [
      facts([
        ['Date of birth', shown(birthDate, formatDate)],
        ['Total', shown(proof.totalMinutes, formatMinutes)],
        ['Specialist service', shown(specialistMinutes || null, formatMinutes)],
      ]),
      space(8),
      recordsTable(proof, timeZone),
      together([
        proof.signature && [heading("Client's signature", { level: 3 }), signatureBlock(proof.signature), rule(), space(6)],
        facts([
          ['Signed', moment(proof.signedAt)],
          ['Confirmed', confirmation],
        ]),
      ]),
    ],
  };
};
