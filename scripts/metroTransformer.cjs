// Metro transforms every file once for each platform, though only a file that names `Platform` can come out differently.
const { createHash } = require('node:crypto');
const { FileStore } = require('metro-cache');
const worker = require('metro-transform-worker');

const shared = new FileStore({ root: process.env.SHARED_TRANSFORMS });

const transform = async (config, projectRoot, filename, source, options) => {
  const run = () => worker.transform(config, projectRoot, filename, source, options);
  if (options.type !== 'module' || source.includes('Platform')) return run();

  const key = createHash('sha256').update(filename).update(source).digest();
  const known = await shared.get(key);
  if (known) return known;
  const result = await run();
  await shared.set(key, result);
  return result;
};

module.exports = { ...worker, transform };
