import { mdiContactsOutline, mdiImport, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { countOf } from '../../../../common/text.js';
import AddButton from '../../components/AddButton';
import Button from '../../components/Button';
import Column from '../../components/Column';
import Empty from '../../components/Empty';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import { contacts } from '../../queries/contacts';
import { useIsWide } from '../../utils/theme';
import ApprovalCard from './ApprovalCard';
import PersonRow from './PersonRow';
import { useContactRights } from './useContactRights';

const isKey = ({ guardian, emergency }) => Boolean(guardian || emergency);

const CaseContacts = ({ theCase }) => {
  const caseId = theCase.id;
  const navigation = useNavigation();
  const isWide = useIsWide();
  const query = contacts.useAll({ caseId });
  const archived = contacts.useAll({ caseId, archived: true }).data ?? [];
  const [showsArchived, setShowsArchived] = useState(false);
  const { grant, mayAsk, mayAdd } = useContactRights(caseId, theCase.status);

  const add = { label: 'New contact', onPress: () => navigation.navigate('ContactForm', { caseId }) };
  const importButton = <Button kind="outlined" icon={mdiImport} label="Import" onPress={() => navigation.navigate('ContactImport', { caseId })} />;
  const footer = query.data && (
    <Column gap={10} style={{ paddingTop: 12 }}>
      {mayAsk ? <ApprovalCard caseId={caseId} grant={grant} /> : null}
      {mayAdd && !isWide ? importButton : null}
      {archived.length ? (
        <Button
          kind="text"
          label={`${showsArchived ? 'Hide' : 'Show'} ${countOf(archived.length, 'archived contact')}`}
          onPress={() => setShowsArchived(!showsArchived)}
        />
      ) : null}
      {showsArchived ? archived.map((contact) => <PersonRow key={contact.id} person={contact} />) : null}
    </Column>
  );

  return (
    <>
      <PagedList
        query={query}
        rows={query.data && [...query.data.filter(isKey), ...query.data.filter((contact) => !isKey(contact))]}
        header={
          mayAdd &&
          isWide && (
            <Row>
              <Button icon={mdiPlus} {...add} />
              {importButton}
            </Row>
          )
        }
        empty={
          <Empty icon={mdiContactsOutline} message="No contacts yet." hint="Family, school and doctors kept here are shared with the whole team." />
        }
        renderRow={(contact) => <PersonRow person={contact} />}
        ListFooterComponent={footer}
      />
      {mayAdd && !isWide ? <AddButton {...add} /> : null}
    </>
  );
};

export default CaseContacts;
