import { limits } from './limits.js';
import { can } from './rights.js';

const MEGABYTE = 1024 * 1024;

export const LONGEST_IMAGE_EDGE = 2000;

export const UNKNOWN_KIND = 'application/octet-stream';

/** The kinds of image that the app shows. SVG is not among them: it can hold a script. */
export const pictureKinds = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export const FILE_TOO_LARGE = `This file is over the limit of ${limits.fileBytes / MEGABYTE} MB.`;

/** "340 kB", "2.4 MB" */
export const formatBytes = (bytes) => (bytes < 1000 * 1024 ? `${Math.ceil(bytes / 1024)}\u00a0kB` : `${(bytes / MEGABYTE).toFixed(1)}\u00a0MB`);

export const mayUpload = (rights) => ['file.name', 'file.storagePath'].every((key) => can(rights, key, 'write'));

/** People delete their own uploads, and the administration anyone's. */
export const mayDeleteUpload = (user, file) => file.uploadedBy === user.id || can(user.rights, 'admin.cases', 'write');
