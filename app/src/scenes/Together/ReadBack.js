import Column from '../../components/Column';
import Text from '../../components/Text';
import BigText from './BigText';
import VoiceBox from './VoiceBox';

const forStaff = {
  Title: (props) => <Text variant="small" {...props} />,
  Words: Text,
  Detail: (props) => <Text variant="small" {...props} />,
};

const forClient = {
  Title: (props) => <BigText size={15} {...props} />,
  Words: (props) => <BigText size={18} {...props} />,
  Detail: (props) => <BigText size={16} {...props} />,
};

/** Shows `readBackSections`, with the client's voice in amber. */
const ReadBack = ({ sections, large }) => {
  const { Title, Words, Detail } = large ? forClient : forStaff;
  return sections.map(({ title, isClientVoice, items }, place) => {
    const Box = isClientVoice ? VoiceBox : Column;
    return (
      <Box key={place} style={{ gap: 4 }}>
        <Title bold={isClientVoice} color={isClientVoice ? 'clientDark' : 'muted'}>
          {title}
        </Title>
        {items.map(({ text, detail }, index) => (
          <Column key={index} gap={0}>
            <Words>{text}</Words>
            {detail ? <Detail color="muted">{detail}</Detail> : null}
          </Column>
        ))}
      </Box>
    );
  });
};

export default ReadBack;
