import { mdiFolderAccountOutline } from '@mdi/js';
import Empty from '../../components/Empty';
import { useRegister } from '../../queries/cases';
import { useRights } from '../../services/signInState';
import { mayOpenCases } from '../Cases/caseRights';
import SearchableCases from '../Cases/SearchableCases';
import RegisterRow from './RegisterRow';

const CaseRegister = ({ navigation }) => (
  <SearchableCases
    title="Case register"
    useCases={useRegister}
    Item={RegisterRow}
    empty={<Empty icon={mdiFolderAccountOutline} message="No open cases." hint="Add a case and choose the staff who work on it." />}
    add={mayOpenCases(useRights()) && { label: 'New case', onPress: () => navigation.navigate('CaseForm') }}
  />
);

export default CaseRegister;
