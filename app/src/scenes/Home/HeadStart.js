import { useEffect } from 'react';
import { View } from 'react-native';
import { useMyOpenCases } from '../../queries/cases';
import { useMyDrafts } from '../../queries/entries';
import { useMyDueActions } from '../../queries/goals';
import { groups } from '../../queries/groups';
import { useUnreadCount } from '../../queries/handover';
import { useDueReviews } from '../../queries/reviews';
import colors from '../../utils/colors';
import { useTodaysAppointments } from '../Calendar/useTodaysAppointments';

/** Asks for what Home shows, and then calls `onAsked`. The server answers while the navigator is being drawn for the first time. */
const HeadStart = ({ onAsked }) => {
  useMyOpenCases();
  useTodaysAppointments();
  useMyDrafts();
  useUnreadCount();
  useMyDueActions();
  useDueReviews();
  groups.useAll();
  useEffect(() => {
    const timer = setTimeout(onAsked, 0, true);
    return () => clearTimeout(timer);
  }, [onAsked]);
  return <View style={{ flex: 1, backgroundColor: colors.sheet }} />;
};

export default HeadStart;
