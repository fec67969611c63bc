import fs from 'node:fs';

/** Presses a button that opens the file picker, and picks `{ name, mimeType, buffer }` files. */
export const chooseFiles = async (page, opener, files) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles(files);
};

/** Presses a button that downloads something, and gives its `name` and `bytes`. */
export const downloadWith = async (page, opener) => {
  const [download] = await Promise.all([page.waitForEvent('download'), opener.click()]);
  return { name: download.suggestedFilename(), bytes: fs.readFileSync(await download.path()) };
};
