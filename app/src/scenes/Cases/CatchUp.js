import Screen from '../../components/Screen';
import { nameOfCase } from '../../queries/cases';
import CallClientButton from '../Contacts/CallClientButton';
import CaseDetails from './CaseDetails';
import CatchUpParts from './CatchUpParts';
import WithCase from './WithCase';

const CatchUp = () => (
  <WithCase title="Catch up">
    {(theCase) =>
      theCase.isMember ? (
        <Screen title="Catch up" subtitle={nameOfCase(theCase)} actions={<CallClientButton theCase={theCase} />}>
          <CatchUpParts theCase={theCase} />
        </Screen>
      ) : (
        <CaseDetails />
      )
    }
  </WithCase>
);

export default CatchUp;
