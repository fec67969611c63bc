import { ExtractJwt, Strategy } from 'passport-jwt';
import { HOUR } from '../../../common/dates.js';
import { forbidden, notSignedIn } from '../errors.js';
import { loadViewer } from '../services/signIns.js';
import { tokenKey } from '../services/tokens.js';
import { remember } from '../utils/remember.js';

const bearerToken = new Strategy(
  {
    jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
    secretOrKeyProvider: (request, token, done) => done(null, tokenKey()),
    algorithms: ['HS256'],
    // Checked below, because one kind of route accepts a token that has run out.
    ignoreExpiration: true,
  },
  (claims, done) => done(null, claims)
);

// The strategy is called directly, so that requests and socket handshakes are checked by the same code.
const verify = (authorization) =>
  new Promise((resolve, reject) => {
    const answers = { success: resolve, fail: () => resolve(null), error: reject };
    Object.assign(Object.create(bearerToken), answers).authenticate({ headers: { authorization } });
  });

// Only the signature's check is remembered. Whether the sign-in still holds is asked every time.
const claimsOf = remember(verify);

/** Who may call a route. `graceMs` is how long after its end a limited token still counts: a tablet may sleep during a visit. */
const callers = {
  staff: { staff: true },
  'staff, before a password change': { staff: true, firstPassword: true },
  'any token': { staff: true, firstPassword: true, limited: true, graceMs: 3 * HOUR },
  limited: { limited: true },
  'limited, even expired': { limited: true, graceMs: Infinity },
};

export const identify = async (request, who) => {
  const accepts = callers[who];
  const claims = await claimsOf(request.headers.authorization);
  const viewer = claims && (await loadViewer(claims.sid));
  if (!viewer) throw notSignedIn();
  if (claims.exp * 1000 + (viewer.limitedTo ? (accepts.graceMs ?? 0) : 0) <= Date.now()) {
    throw notSignedIn('Your sign-in has run out. Please enter your password.', 'token_expired');
  }
  if (viewer.limitedTo && !accepts.limited) throw forbidden('This device is locked. Please hand it back.', 'limited_token');
  if (!viewer.limitedTo && !accepts.staff) throw forbidden('This is only for a device that has been handed to the client.', 'not_limited');
  if (viewer.mustChangePassword && !accepts.firstPassword) throw forbidden('Please choose your own password first.', 'password_change_required');
  return viewer;
};
