import { fireEvent, screen } from '@testing-library/react-native';
import { addGoal } from '../../api/test/support/goals.js';
import { DAY } from '../../common/dates.js';
import { openApp, press, useOrganisation } from './support/app';

const org = useOrganisation();

test("on a phone, a chart's point is chosen by touch and by a screen reader", async () => {
  const worker = await org.addWorker();
  const goal = await addGoal(worker, (await org.addCase([worker])).id);
  await worker.post('/ratings', { goalId: goal.id, value: 0, note: 'The first.', at: Date.now() - DAY });
  await worker.post('/ratings', { goalId: goal.id, value: 6, note: 'The second.' });
  await openApp(org, worker);
  await fireEvent.press(await screen.findByText('Mila Brandt'));
  await press('Developments', 'tab');
  await fireEvent(await screen.findByTestId('developments'), 'layout', { nativeEvent: { layout: { width: 360 } } });

  const chart = await screen.findByRole('slider');
  await screen.findByText('The second.');
  await fireEvent.press(chart, { nativeEvent: { locationX: 45, locationY: 190 } });
  await screen.findByText('The first.');
  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  await screen.findByText('The second.');
  expect(chart).toHaveAccessibilityValue({ text: /^6 on .*, Staff$/ });
});
