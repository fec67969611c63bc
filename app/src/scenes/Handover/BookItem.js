import { mdiCheck } from '@mdi/js';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Tag from '../../components/Tag';
import { markRead } from '../../queries/handover';
import colors from '../../utils/colors';
import { radius } from '../../utils/theme';
import AppointmentRow from '../Calendar/AppointmentRow';
import NoticeCard from '../Contacts/NoticeCard';
import EntryCard from '../Entries/EntryCard';
import FileRow from '../Files/FileRow';

const cards = {
  entry: (entry) => <EntryCard entry={entry} />,
  file: (file) => <Card rows children={<FileRow withPlace file={file} />} />,
  appointment: (appointment) => <AppointmentRow withStaff appointment={appointment} />,
  notice: (notice) => <NoticeCard notice={notice} />,
};

/** A record's own card. While it is unread it has a frame, with the marker where reading ends. */
const BookItem = ({ item }) => (
  <View style={item.read ? null : styles.unread}>
    {cards[item.kind](item.record)}
    {item.read ? null : (
      <Row spread style={styles.marker}>
        <Tag tone="red" label="Unread" />
        <Button saves small kind="text" icon={mdiCheck} label="Mark as read" onPress={() => markRead(item)} />
      </Row>
    )}
  </View>
);

const styles = StyleSheet.create({
  unread: { borderWidth: 1, borderColor: colors.accent, borderRadius: radius.card + 1 },
  marker: { paddingLeft: 16, paddingRight: 8 },
});

export default memo(BookItem);
