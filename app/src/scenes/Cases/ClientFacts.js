import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useCaseFields } from '../../queries/procedures';
import { useRights } from '../../services/signInState';
import Facts from '../Procedures/Facts';
import { mayChange } from './caseRights';
import { factsOf } from './describeCase';

const headerKeys = ['clientName', 'birthDate', 'phone', 'address', 'customFields'];

const ClientFacts = ({ theCase }) => {
  const navigation = useNavigation();
  const rights = useRights();
  const facts = factsOf(theCase, useCaseFields());
  const edit = () => navigation.navigate('CaseForm', { caseId: theCase.id });
  const mayEdit = headerKeys.some((key) => mayChange(rights, theCase, key));

  return (
    <Section title="Client" action={mayEdit ? <Button small kind="text" label="Edit" aria-label="Edit the client's details" onPress={edit} /> : null}>
      <Card>{facts.length ? <Facts facts={facts} /> : <Text color="muted">No details yet.</Text>}</Card>
    </Section>
  );
};

export default ClientFacts;
