import { button, heading, input } from './steps.js';

const scrawl = Array.from({ length: 40 }, (_, step) => [
  0.12 + step * 0.016 + 0.03 * Math.sin(step),
  0.5 + 0.25 * Math.cos(step) * (step < 13 ? 1 : 0.4),
]);

/** Draws one stroke through points from 0 to 1, with a 'finger', a 'pen' or a 'mouse'. */
export const signOnPad = async (page, { tool = 'finger', points = scrawl } = {}) => {
  const pad = page.getByRole('img', { name: /^Signature pad/ });
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  const box = await pad.boundingBox();
  const places = points.map(([x, y]) => ({ x: box.x + x * box.width, y: box.y + y * box.height }));
  const browser = await page.context().newCDPSession(page);
  const send = (phase, place) =>
    tool === 'finger'
      ? browser.send('Input.dispatchTouchEvent', { type: ['touchStart', 'touchMove', 'touchEnd'][phase], touchPoints: phase < 2 ? [place] : [] })
      : browser.send('Input.dispatchMouseEvent', {
          type: ['mousePressed', 'mouseMoved', 'mouseReleased'][phase],
          pointerType: tool,
          button: 'left',
          buttons: phase < 2 ? 1 : 0,
          clickCount: 1,
          ...place,
        });
  for (const [index, place] of places.entries()) await send(index ? 1 : 0, place);
  await send(2, places.at(-1));
  await browser.detach();
};

export const lockAndHandOver = async (page) => {
  await button(page, 'Lock and hand over').click();
  await heading(page, 'What happened?').waitFor();
};

export const takeDeviceBack = async (page, { password }) => {
  await button(page, 'Staff').click();
  await input(page, 'Password').fill(password);
  await button(page, 'Unlock').click();
};
