/** A refusal that the caller is meant to read. `details` join the error in the answer. */
export class Refusal extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    Object.assign(this, { status, code, details });
  }
}

/** `fields` maps each field at fault to a sentence. */
export const badInput = (fields) => new Refusal(400, 'bad_input', Object.values(fields).join(' '), { fields });

export const notSignedIn = (message = 'You are not signed in. Please sign in again.', code = 'not_signed_in') => new Refusal(401, code, message);

export const forbidden = (message = 'Your role does not allow this. Ask an administrator.', code = 'forbidden') => new Refusal(403, code, message);

export const notFound = (label = 'Record') => new Refusal(404, 'not_found', `This ${label.toLowerCase()} does not exist, or is not yours to see.`);

export const conflict = (code, message, details) => new Refusal(409, code, message, details);

export const tooLarge = (message) => new Refusal(413, 'too_large', message);

/** Something that the operator can put right; shown as one line, without a stack. */
export class OperatorError extends Error {}
