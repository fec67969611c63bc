import { useState } from 'react';
import { can } from '../../../../common/rights.js';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import Field from '../../components/forms/Field';
import FormDialog from '../../components/forms/FormDialog';
import RecordForm from '../../components/forms/RecordForm';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import { useRights } from '../../services/signInState';

/** The Admin screen for named records that are retired and never deleted. Its children are the Fields after the name. */
const RetirableList = ({ title, records, icon, hint, retiredHint, children }) => {
  const [editing, setEditing] = useState(null);
  const mayChange = can(useRights(), 'admin.settings', 'write');
  const noun = records.entity.label.toLowerCase();
  const close = () => setEditing(null);

  const renderRow = (record) => (
    <Card rows>
      <ListRow
        bold
        title={record.name}
        subtitle={record.kind}
        right={record.active ? null : <Tag tone="grey" label="Retired" />}
        onPress={mayChange ? () => setEditing({ record }) : undefined}
      />
    </Card>
  );

  return (
    <Screen title={title} scroll={false} add={mayChange && { label: `New ${noun}`, onPress: () => setEditing({}) }}>
      <PagedList
        query={records.useAll()}
        renderRow={renderRow}
        empty={<Empty icon={icon} message={`No ${title.toLowerCase()} yet.`} hint={hint} />}
      />
      {editing ? (
        <RecordForm records={records} record={editing.record} onSaved={close}>
          <FormDialog title={`${editing.record ? 'Edit' : 'New'} ${noun}`} onClose={close}>
            <Field name="name" autoFocus={!editing.record} submits />
            {children}
            {editing.record ? <Field name="active" hint={`Untick to retire it. ${retiredHint}`} /> : null}
          </FormDialog>
        </RecordForm>
      ) : null}
    </Screen>
  );
};

export default RetirableList;
