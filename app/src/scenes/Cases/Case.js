import CaseDetails from './CaseDetails';
import CaseFile from './CaseFile';
import WithCase from './WithCase';

// The administration can open any case, but sees only its place in the register until it joins.
const Case = ({ route }) => (
  <WithCase>
    {(theCase) => (theCase.isMember ? <CaseFile key={theCase.id} theCase={theCase} section={route.params.section} /> : <CaseDetails />)}
  </WithCase>
);

export default Case;
