import { mdiClipboardTextOutline } from '@mdi/js';
import styled from 'styled-components/native';
import { listAnswers } from '../../../../common/procedures.js';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import colors from '../../utils/colors';
import { radius } from '../../utils/theme';
import Facts from './Facts';

/** An entry's form as it was filled in. */
const ProcedureAnswers = ({ entry: { form, answers } }) =>
  form ? (
    <Sheet>
      <Row gap={6}>
        <Icon path={mdiClipboardTextOutline} size={16} color="accent" />
        <Text variant="small" bold color="accent">
          {form.name}
        </Text>
      </Row>
      <Facts facts={listAnswers(form.fields, answers)} />
    </Sheet>
  ) : null;

const Sheet = styled.View`
  gap: 8px;
  padding: 10px 12px;
  border-radius: ${radius.input}px;
  background-color: ${colors.sheet};
`;

export default ProcedureAnswers;
