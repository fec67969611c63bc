// Stands in for react-native-blob-util's native side: the phone's folders are real ones, and requests go to the real server.
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';

const container = fs.mkdtempSync(path.join(os.tmpdir(), 'social-work-phone-'));
const dirs = { CacheDir: path.join(container, 'Library/Caches') };
for (const folder of [dirs.CacheDir, path.join(container, 'tmp')]) fs.mkdirSync(folder, { recursive: true });

// Like the library on Android, it sends an empty part for a file that it cannot read.
const contentOf = (file) => (fs.existsSync(file) ? fs.readFileSync(file) : '');

const formOf = (parts) => {
  const form = new FormData();
  for (const { name, data, filename, type } of parts) {
    if (filename) form.append(name, new Blob([contentOf(data.slice(FILE_PREFIX.length))], { type }), filename);
    else form.append(name, data);
  }
  return form;
};

const config = (options) => ({
  fetch: (method, url, { 'Content-Type': type, ...headers }, body) => {
    const controller = new AbortController();
    const sent = Array.isArray(body) ? { headers, body: formOf(body) } : { headers: { ...headers, ...(type && { 'Content-Type': type }) }, body };
    const task = fetch(url, { method, signal: controller.signal, ...sent }).then(async (response) => {
      const bytes = Buffer.from(await response.arrayBuffer());
      if (options.path) fs.writeFileSync(options.path, bytes);
      return { info: () => ({ status: response.status, headers: Object.fromEntries(response.headers) }), json: () => JSON.parse(bytes) };
    });
    const uploadProgress = (settings, report) => Promise.resolve().then(() => report(1, 2));
    return Object.assign(task, { progress: () => {}, uploadProgress, cancel: () => controller.abort() });
  },
});

module.exports = {
  container,
  config,
  wrap: (file) => FILE_PREFIX + file,
  fs: {
    dirs,
    ls: fs.promises.readdir,
    mkdir: fs.promises.mkdir,
    mv: fs.promises.rename,
    readFile: fs.promises.readFile,
    writeFile: fs.promises.writeFile,
    unlink: (target) => fs.promises.rm(target, { recursive: true }),
  },
  ios: { presentPreview: jest.fn(async () => {}) },
  android: { actionViewIntent: jest.fn(async () => {}) },
};
