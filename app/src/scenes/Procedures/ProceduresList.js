import { mdiClipboardTextOutline } from '@mdi/js';
import { can } from '../../../../common/rights.js';
import { countOf } from '../../../../common/text.js';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import { procedures } from '../../queries/procedures';
import { useRights } from '../../services/signInState';

const ProceduresList = ({ navigation }) => {
  const mayAdd = can(useRights(), 'admin.settings', 'write');
  return (
    <Screen title="Procedures" scroll={false} add={mayAdd && { label: 'New procedure', onPress: () => navigation.navigate('ProcedureEditor') }}>
      <PagedList
        query={procedures.usePages()}
        empty={
          <Empty
            icon={mdiClipboardTextOutline}
            message="No procedures yet."
            hint="Add a form, such as an intake or an incident report, and staff can write technical entries on it."
          />
        }
        renderRow={({ id, name, description, fields, active }) => (
          <Card rows>
            <ListRow
              bold
              icon={mdiClipboardTextOutline}
              title={name}
              subtitle={[countOf(fields.length, 'field'), description].filter(Boolean).join(' · ')}
              right={active ? null : <Tag tone="grey" label="Not offered" />}
              onPress={() => navigation.navigate('ProcedureEditor', { procedureId: id })}
            />
          </Card>
        )}
      />
    </Screen>
  );
};

export default ProceduresList;
