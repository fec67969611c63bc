import fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { act, screen, waitFor } from '@testing-library/react-native';
import Share from 'react-native-share';
import readExcelFile from 'read-excel-file/node';
import { HOUR } from '../../common/dates.js';
import { navigationRef } from '../src/navigation/navigationRef';
import { openApp, press, useOrganisation } from './support/app';

const org = useOrganisation();

test('an exported report is shared as a workbook without what the role hides, and its copy is deleted', async () => {
  const reader = await org.addWorker({ rights: { 'admin.reports': 'read', 'case.clientName': 'none', 'timeRecord.specialist': 'none' } });
  const [category] = await org.admin.get('/time-categories');
  const start = Date.UTC(new Date().getFullYear() - 1, 5, 1);
  const { id: caseId } = await org.addCase([org.admin]);
  await org.admin.post('/time-records', { caseId, categoryId: category.id, start, end: start + 1.5 * HOUR, specialist: true });
  let shared;
  Share.open.mockImplementationOnce(async ({ url }) => {
    shared = { path: fileURLToPath(url), bytes: fs.readFileSync(fileURLToPath(url)) };
  });

  await openApp(org, reader);
  act(() => navigationRef.navigate('Reports'));
  await press('Last year', 'tab');
  await screen.findByText('By case');
  await press('Export');

  await waitFor(() => expect(fs.existsSync(shared.path)).toBe(false));
  const [hours] = await readExcelFile(shared.bytes);
  expect(hours.data).toEqual([
    ['Case', 'Category', 'Minutes', 'Hours', 'Not yet submitted (hours)'],
    ['Case 1', 'Direct contact', 90, 1.5, 1.5],
    ['Total', null, 90, 1.5, 1.5],
  ]);
});
