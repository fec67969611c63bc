import styled from 'styled-components/native';
import colors from '../utils/colors';
import Text from './Text';

const initialsOf = (name) => {
  const letters = name.split(/\s+/).map((word) => [...word][0] ?? '');
  return (letters[0] + (letters.length > 1 ? letters[letters.length - 1] : '')).toUpperCase();
};

const Avatar = ({ name }) => (
  <Circle aria-hidden>
    <Text bold color="accentDark" allowFontScaling={false}>
      {initialsOf(name ?? '')}
    </Text>
  </Circle>
);

const Circle = styled.View`
  width: 42px;
  height: 42px;
  border-radius: 21px;
  align-items: center;
  justify-content: center;
  background-color: ${colors.tint};
`;

export default Avatar;
