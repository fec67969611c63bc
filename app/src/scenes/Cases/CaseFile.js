import { mdiCardAccountDetailsOutline, mdiLockOutline, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import styled from 'styled-components/native';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Column from '../../components/Column';
import PillTabs from '../../components/PillTabs';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { useContentStyle } from '../../components/useContentStyle';
import { nameOfCase } from '../../queries/cases';
import { useRights } from '../../services/signInState';
import { READABLE_WIDTH, useIsWide } from '../../utils/theme';
import CallClientButton from '../Contacts/CallClientButton';
import WriteTogetherButton from '../Together/WriteTogetherButton';
import { isClosed, mayWriteIn } from './caseRights';
import CatchUpParts from './CatchUpParts';
import { headerLineOf } from './describeCase';
import HeaderWarnings from './HeaderWarnings';
import { sectionsFor } from './sections';

const ROOM_FOR_LABELS = 1200;

/** A case as its staff see it: the header, one of its sections, and on a wide screen Catch up beside the documentation. */
const CaseFile = ({ theCase, section }) => {
  const navigation = useNavigation();
  const rights = useRights();
  const isWide = useIsWide();
  const isRoomy = useWindowDimensions().width >= ROOM_FOR_LABELS;
  // The second column and its requests follow the first, which is what people read first.
  const isSettled = useDeferredValue(true, false);
  const contentStyle = useContentStyle();
  const sections = sectionsFor(rights);
  const { value, Content } = sections.find((candidate) => candidate.value === section) ?? sections[0] ?? {};
  const open = (screen) => () => navigation.navigate(screen, { caseId: theCase.id });
  const hasCatchUp = !Content || (isWide && value === sections[0].value);

  const actions = (
    <>
      <Button iconOnly kind="header" icon={mdiCardAccountDetailsOutline} label="Case details" onPress={open('CaseDetails')} />
      <CallClientButton theCase={theCase} />
      {isWide && mayWriteIn(rights, theCase) ? (
        <>
          <WriteTogetherButton theCase={theCase} kind="header" iconOnly={!isRoomy} />
          <Button kind="headerMain" icon={mdiPlus} label="New entry" onPress={open('EntryEditor')} />
        </>
      ) : null}
    </>
  );
  const tabs = Content && (
    <PillTabs label="Parts of the case" options={sections} value={value} onChange={(chosen) => navigation.setParams({ section: chosen })} />
  );
  const notices = (
    <>
      {isClosed(theCase) ? <Banner tone="grey" icon={mdiLockOutline} message="This case is closed and read-only." /> : null}
      <HeaderWarnings theCase={theCase} />
    </>
  );
  const header = isWide ? (
    <Row wrap>
      <View style={{ flexGrow: 1, maxWidth: '100%' }}>{tabs}</View>
      {notices}
    </Row>
  ) : (
    <Column>
      {notices}
      {tabs}
    </Column>
  );

  return (
    <Screen title={nameOfCase(theCase)} subtitle={headerLineOf(theCase, isWide)} actions={actions} header={header} scroll={false}>
      <Columns>
        {Content ? (
          <View style={[{ flex: 2 }, hasCatchUp && { maxWidth: READABLE_WIDTH + 64 }]}>
            <Content theCase={theCase} />
          </View>
        ) : null}
        {hasCatchUp ? (
          <ScrollView
            role="region"
            aria-label="Catch up"
            style={Content ? { flex: 1, minWidth: 280, maxWidth: 480 } : { flex: 1 }}
            contentContainerStyle={[contentStyle, { gap: 16 }, Content && { paddingLeft: 0 }]}
          >
            {isSettled ? <CatchUpParts theCase={theCase} /> : null}
          </ScrollView>
        ) : null}
      </Columns>
    </Screen>
  );
};

const Columns = styled.View`
  flex: 1;
  flex-direction: row;
`;

export default CaseFile;
