import { readdir } from 'node:fs/promises';

/** Imports every module in a folder of the server's source, in the order of their names. */
export const importFolder = async (folder) => {
  const url = new URL(`../${folder}/`, import.meta.url);
  const files = (await readdir(url)).filter((file) => file.endsWith('.js')).sort();
  return Promise.all(files.map(async (file) => ({ ...(await import(new URL(file, url))), name: file.slice(0, -'.js'.length) })));
};
