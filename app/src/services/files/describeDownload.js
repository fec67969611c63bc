const nameIn = (disposition) => {
  const encoded = /filename\*=UTF-8''([^;]+)/i.exec(disposition);
  if (encoded) return decodeURIComponent(encoded[1]);
  const [, quoted, bare] = /filename=(?:"((?:\\.|[^"])*)"|([^;]+))/i.exec(disposition) ?? [];
  return quoted?.replace(/\\(.)/g, '$1') ?? bare ?? 'file';
};

/** The `name` and `mime` that an answer's headers give. */
export const describeDownload = (headers) => {
  const header = (name) => Object.entries(headers).find(([key]) => key.toLowerCase() === name)?.[1] ?? '';
  return { name: nameIn(header('content-disposition')), mime: header('content-type').split(';')[0] };
};
