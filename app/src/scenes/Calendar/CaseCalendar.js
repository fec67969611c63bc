import { mdiFileSign, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { proofEntity } from '../../../../common/entities/calendar.js';
import { can } from '../../../../common/rights.js';
import AddButton from '../../components/AddButton';
import Button from '../../components/Button';
import Row from '../../components/Row';
import { useContentStyle } from '../../components/useContentStyle';
import { useRights } from '../../services/signInState';
import { useIsWide } from '../../utils/theme';
import { today } from '../../utils/time';
import Agenda from './Agenda';

const CaseCalendar = ({ theCase }) => {
  const navigation = useNavigation();
  const rights = useRights();
  const isWide = useIsWide();
  const contentStyle = useContentStyle();
  const [date, setDate] = useState(today);
  const caseId = theCase.id;
  const canPlan = theCase.status !== 'closed' && can(rights, 'appointment.start', 'write');
  const plan = { label: 'New appointment', onPress: () => navigation.navigate('AppointmentForm', { caseId, date }) };

  return (
    <View style={{ flex: 1 }}>
      <ScrollView contentContainerStyle={[contentStyle, { gap: 12 }]}>
        <Row>
          {canPlan && isWide ? <Button icon={mdiPlus} {...plan} /> : null}
          {can(rights, proofEntity) ? (
            <Button
              kind="outlined"
              grow={!isWide}
              icon={mdiFileSign}
              label="Proofs of service"
              onPress={() => navigation.navigate('Proofs', { caseId })}
            />
          ) : null}
        </Row>
        <Agenda filter={{ caseId }} date={date} onDateChange={setDate} canPlan={canPlan} />
      </ScrollView>
      {canPlan && !isWide ? <AddButton {...plan} /> : null}
    </View>
  );
};

export default CaseCalendar;
