/** What the editor says after another device got in between. */
export const notices = {
  merged: 'This draft was also changed on another device. Both texts are kept: please read them over.',
  changed: 'This draft has just been changed on another device, so it was not deleted. Please read it first.',
  continued: 'This entry was made final without your latest words. Your text goes on as a new draft.',
  answered: 'The client has answered this draft on another device, so it stays as it was answered. Your text goes on as a new draft.',
};
