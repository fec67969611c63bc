import { View } from 'react-native';

const Column = ({ gap = 8, grow, style, ...props }) => <View style={[{ gap }, grow && { flex: 1 }, style]} {...props} />;

export default Column;
