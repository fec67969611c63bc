const typeNames = { string: 'text', number: 'a number', int: 'a whole number', boolean: 'yes or no', array: 'a list' };
const units = { string: ' characters', array: ' items' };
const withCommas = (number) => String(number).replace(/\B(?=(\d{3})+$)/g, ',');

const describeIssue = (issue) => {
  if (issue.input === undefined || issue.input === null || issue.input === '') return 'is required';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${typeNames[issue.expected] ?? 'an object'}`;
    case 'too_big':
      return `is over the limit of ${withCommas(issue.maximum)}${units[issue.origin] ?? ''}`;
    case 'too_small':
      return Number(issue.minimum) === 1 && units[issue.origin] ? 'is required' : `needs at least ${issue.minimum}${units[issue.origin] ?? ''}`;
    case 'invalid_value':
      return `must be one of: ${issue.values.join(', ')}`;
    case 'unrecognized_keys':
      return 'cannot be set here';
    default:
      return 'is not valid';
  }
};

const asLabel = (key) => (key[0]?.toUpperCase() ?? '') + key.slice(1, 60).replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);

/**
 * Checks input for a form or a route. Gives `{ values }`, or `{ problems }` with one sentence for each field at fault.
 * `fields` supplies the labels; a key without one is spelt out.
 */
export const validate = (schema, input, fields = {}) => {
  const result = schema.safeParse(input, { error: describeIssue });
  if (result.success) return { values: result.data };

  const problems = new Map();
  for (const issue of result.error.issues) {
    const key = String(issue.path[0] ?? issue.keys?.[0] ?? 'request');
    const isWholeSentence = issue.message.endsWith('.');
    if (!problems.has(key)) problems.set(key, isWholeSentence ? issue.message : `${fields[key]?.label ?? asLabel(key)} ${issue.message}.`);
  }
  return { problems: Object.fromEntries(problems) };
};
