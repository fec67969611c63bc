import { questionState } from '../services/dialogs';
import { createState } from '../utils/createState';
import Button from './Button';
import DialogFrame from './DialogFrame';
import Text from './Text';

/** The open dialogs on iOS, oldest first. It refuses to show a Modal beside an open one, so a question goes inside the newest. */
export const questionHosts = createState([]);

/** What services/dialogs.js asks, if this is the place for it: the dialog `host`, or without one the app's root. */
const Question = ({ host }) => {
  const question = questionState.useValue();
  const isHere = questionHosts.useValue((hosts) => hosts.at(-1) === host);
  if (!question || !isHere) return null;
  return (
    <DialogFrame
      overLock={question.overLock}
      title={question.title}
      onClose={() => question.answer()}
      actions={question.choices.map(({ label, value, kind }) => (
        <Button key={label} label={label} kind={kind} onPress={() => question.answer(value)} />
      ))}
    >
      {typeof question.message === 'string' ? <Text>{question.message}</Text> : question.message}
    </DialogFrame>
  );
};

export default Question;
