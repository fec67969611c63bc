import Text from '../../components/Text';
import colors from '../../utils/colors';

/** The `parts` of a search excerpt, with the matches highlighted. `label` names the field that they are from. */
const Excerpt = ({ label, parts }) => (
  <Text selectable>
    {label ? <Text color="muted">{label}: </Text> : null}
    {parts.map(({ text, isMatch }, index) =>
      isMatch ? (
        <Text key={index} bold role="mark" color="onAccent" style={{ backgroundColor: colors.accent, borderRadius: 3 }}>
          {text}
        </Text>
      ) : (
        text
      )
    )}
  </Text>
);

export default Excerpt;
