import { pictureKinds } from '../../../../common/files.js';

const choose = (options) =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
    const finish = () => {
      input.remove();
      resolve([...input.files].map((file) => ({ name: file.name, mime: file.type, size: file.size, source: file, release: () => {} })));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari forgets an input that is not in the page.
    document.body.append(input);
    input.click();
  });

// With HEIC left out of the list, an iPhone hands over JPEG.
export const pickPhotos = () => choose({ multiple: true, accept: pictureKinds.join(',') });

export const pickFiles = ({ multiple = true } = {}) => choose({ multiple });
