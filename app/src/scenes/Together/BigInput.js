import { StyleSheet, View } from 'react-native';
import { limits } from '../../../../common/limits.js';
import Column from '../../components/Column';
import TextInput from '../../components/inputs/TextInput';
import Text from '../../components/Text';
import BigText from './BigText';
import { largeType, useTextScale } from './textScale';

/** A question over a text field in large type. With `lines` it has at least so many, and grows with the text. */
const BigInput = ({ label, hint, value, lines, maxLength = lines ? limits.text : limits.name, ...props }) => {
  const type = largeType(19, useTextScale());
  const input = { label, value: value ?? '', maxLength, ...type, ...props };
  return (
    <Column gap={8}>
      <BigText variant="heading" aria-hidden>
        {label}
      </BigText>
      {hint ? (
        <BigText size={16} color="muted">
          {hint}
        </BigText>
      ) : null}
      {lines ? (
        <View>
          {/* An unseen copy of the text gives the field its height, in a browser too. */}
          <Text {...type} aria-hidden style={[type.style, styles.copy, { minHeight: type.style.lineHeight * lines + 24 }]}>
            {`${value ?? ''} `}
          </Text>
          <TextInput multiline {...input} style={[type.style, styles.over]} />
        </View>
      ) : (
        <TextInput {...input} />
      )}
      {value?.length >= maxLength ? (
        <BigText size={16} color="danger" role="alert">
          This field is full: it holds {maxLength.toLocaleString('en-GB')} characters.
        </BigText>
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({
  copy: { opacity: 0, paddingHorizontal: 14, paddingVertical: 12 },
  over: { position: 'absolute', top: 0, left: 0, width: '100%', height: '100%', minHeight: 0 },
});

export default BigInput;
