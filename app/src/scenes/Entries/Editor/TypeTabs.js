import { View } from 'react-native';
import { entryEntity } from '../../../../../common/entities/entries.js';
import { isAnswered } from '../../../../../common/procedures.js';
import { optionsOf } from '../../../components/inputs/choosing';
import PillTabs from '../../../components/PillTabs';
import { confirm } from '../../../services/dialogs';
import { withValues } from './withValues';

const types = optionsOf(entryEntity.fields.type.choices);

const confirmDroppingForm = () =>
  confirm({ title: "Discard the form's answers?", message: 'Only a technical entry can be written on a form.', action: 'Discard', danger: true });

const TypeTabs = ({ draft, type }) => {
  const choose = async (chosen) => {
    const { procedureId, answers } = draft.read();
    if (!procedureId || chosen === 'technical') draft.change({ type: chosen });
    else if (!Object.values(answers).some(isAnswered) || (await confirmDroppingForm()))
      draft.change({ type: chosen, procedureId: null, answers: {} });
  };
  return (
    <View style={{ maxWidth: 440 }}>
      <PillTabs fill label="Type" options={types} value={type} onChange={choose} />
    </View>
  );
};

export default withValues(['type'], TypeTabs);
