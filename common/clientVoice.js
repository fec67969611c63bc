/** The fields of an entry that are written together with the client. */
export const clientVoiceFields = {};
