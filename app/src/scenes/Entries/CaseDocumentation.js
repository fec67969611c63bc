import { mdiTextBoxCheckOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useIsWide } from '../../utils/theme';
import ExportButton from '../Files/ExportButton';
import WriteTogetherButton from '../Together/WriteTogetherButton';
import Feed from './Feed';

// By their labels and not in halves, so that neither wraps on a small phone.
const sharesWidth = { flexGrow: 1, flexShrink: 1 };

const CaseDocumentation = ({ theCase }) => {
  const navigation = useNavigation();
  const caseId = theCase.id;
  // A wide screen has these in the case's header and its second column.
  const shortcuts = useIsWide() ? null : (
    <Row>
      <Button
        style={sharesWidth}
        kind="outlined"
        icon={mdiTextBoxCheckOutline}
        label="Catch up"
        onPress={() => navigation.navigate('CatchUp', { caseId })}
      />
      <WriteTogetherButton style={sharesWidth} kind="outlined" theCase={theCase} />
    </Row>
  );
  return <Feed key={caseId} file={{ caseId }} readOnly={theCase.status === 'closed'} top={shortcuts} tools={<ExportButton theCase={theCase} />} />;
};

export default CaseDocumentation;
