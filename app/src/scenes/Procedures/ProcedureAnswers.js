import { mdiClipboardTextOutline } from '@mdi/js';
import { listAnswers } from '../../../../common/procedures.js';
import Icon from '../../components/Icon';
import Inset from '../../components/Inset';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Facts from './Facts';

/** An entry's form as it was filled in. */
const ProcedureAnswers = ({ entry: { form, answers } }) =>
  form ? (
    <Inset>
      <Row gap={6}>
        <Icon path={mdiClipboardTextOutline} size={16} color="accent" />
        <Text variant="small" bold color="accent">
          {form.name}
        </Text>
      </Row>
      <Facts facts={listAnswers(form.fields, answers)} />
    </Inset>
  ) : null;

export default ProcedureAnswers;
