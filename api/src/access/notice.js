import { noticeEntity } from '../../../common/entities/contacts.js';
import { sql } from '../db/sql.js';
import { Notice } from '../models/notice.js';
import { createReader } from './createReader.js';

export const notices = createReader({ entity: noticeEntity, model: Notice, scope: (viewer) => sql`notices."userId" = ${viewer.id}` });
