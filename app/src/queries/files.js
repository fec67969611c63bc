import { useQuery } from '@tanstack/react-query';
import { fileEntity } from '../../../common/entities/files.js';
import { fetchDataUri } from '../services/files';
import { recordsAt } from './records';

export const files = recordsAt('/files', fileEntity, ['file.changed']);

export const contentPath = ({ id }) => `/files/${id}/content`;

/** A picture's content, which never changes and leaves memory with its screen. */
export const usePicture = (file) =>
  useQuery({ queryKey: [contentPath(file)], queryFn: () => fetchDataUri(contentPath(file)), staleTime: Infinity, gcTime: 0 });
