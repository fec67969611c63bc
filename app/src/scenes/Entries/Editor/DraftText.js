import { mdiMicrophoneOutline } from '@mdi/js';
import { useFormikContext } from 'formik';
import { memo } from 'react';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import TextInput from '../../../components/inputs/TextInput';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { confirm } from '../../../services/dialogs';
import { useIsWide } from '../../../utils/theme';
import { useTyping } from './useTyping';

const confirmVoiding = () =>
  confirm({
    title: 'Change what the client answered?',
    message: 'The answer and the signature will no longer count, and must be asked for again. The earlier answer stays on the entry.',
    action: 'Change the text',
    danger: true,
  });

const TextBox = memo(({ draft, placeholder, disabled, style, problem, edition, ...typing }) => {
  const isWide = useIsWide();
  const isHeld = draft.state.useValue(draft.isHeld);
  const waive = async () => {
    const { stored } = draft.state.get();
    if (await confirmVoiding()) draft.waiveAnswerOf(stored);
  };
  const release = <Button small kind="text" label="Change" onPress={waive} style={{ flexShrink: 0 }} />;

  return (
    <Column gap={6} style={style}>
      {isHeld ? <Banner tone="green" message="The client has answered this text." action={release} /> : null}
      <TextInput
        key={edition}
        multiline
        {...typing}
        autoFocus={typing.autoFocus && !isHeld}
        label="Text"
        placeholder={placeholder}
        invalid={Boolean(problem)}
        disabled={isHeld}
        editable={!isHeld && !disabled}
        style={{ flexGrow: 1, minHeight: 220, fontSize: 17, lineHeight: 25 }}
      />
      {problem ? <Text variant="small" color="danger" role="alert" children={problem} /> : null}
      <Row gap={4} style={isHeld && { display: 'none' }}>
        {isWide ? null : <Icon path={mdiMicrophoneOutline} size={16} color="muted" />}
        <Text variant="small">
          {isWide ? 'Saved as a draft every 10 seconds. Ctrl or ⌘ with Enter saves as final.' : 'To dictate, tap the microphone on your keyboard'}
        </Text>
      </Row>
    </Column>
  );
});

const DraftText = (props) => <TextBox {...props} {...useTyping(props.draft)} problem={useFormikContext().errors.text} />;

export default DraftText;
