import Column from '../../components/Column';
import Row from '../../components/Row';
import BigChoice from './BigChoice';
import BigText from './BigText';

/** A question with short answers side by side. A second tap takes the choice back. */
const BigChoices = ({ label, options, value, onChange }) => (
  <Column>
    <BigText size={17} bold aria-hidden>
      {label}
    </BigText>
    <Row wrap role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <BigChoice
          key={option.value}
          label={option.label}
          chosen={option.value === value}
          onPress={() => onChange(option.value === value ? null : option.value)}
        />
      ))}
    </Row>
  </Column>
);

export default BigChoices;
