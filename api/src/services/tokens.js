import { createSecretKey } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { MINUTE } from '../../../common/dates.js';
import { secretNamed } from './secrets.js';

export const TOKEN_LIFE_MS = 15 * MINUTE;

let key;

export const loadTokenKey = async () => {
  key = createSecretKey(await secretNamed('tokens', 32), 'base64url');
};

export const tokenKey = () => key;

export const issueToken = (signInId, expiresAt) => jwt.sign({ sid: signInId, exp: expiresAt / 1000 }, key, { algorithm: 'HS256' });
