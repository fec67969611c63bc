/** Logs where something failed. A message can quote what a user wrote, so only its kind and the stack frames are printed. */
export const logFailure = (context, error) => {
  const code = error.original?.code ?? error.code;
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line));
  console.error([`${context}: ${error.name}${code ? ` ${code}` : ''}`, ...frames].join('\n'));
};
