import { mdiCarOutline } from '@mdi/js';
import Card from '../../components/Card';
import Empty from '../../components/Empty';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import Tag from '../../components/Tag';
import { bookings, resources } from '../../queries/resources';
import { formatTimes, periodFrom } from '../../utils/spans';
import { dateOf } from '../../utils/time';
import { useNow } from '../../utils/useNow';

const Resources = ({ navigation }) => {
  const now = useNow();
  const query = resources.useAll();
  const ofToday = bookings.useAll(periodFrom(dateOf(now), 1)).data;

  const renderRow = ({ id, name, kind, active }) => {
    const coming = ofToday?.filter(({ resourceId, end }) => resourceId === id && end > now);
    const isTaken = coming?.some(({ start }) => start <= now);
    const outlook = coming?.length ? `Booked ${coming.map(formatTimes).join(', ')}` : coming && active && 'Free for the rest of today';
    return (
      <Card rows>
        <ListRow
          bold
          title={name}
          subtitle={[kind, outlook].filter(Boolean).join(' · ')}
          right={
            active ? (
              coming && <Tag tone={isTaken ? 'red' : 'green'} label={isTaken ? 'Taken now' : 'Free now'} />
            ) : (
              <Tag tone="grey" label="Retired" />
            )
          }
          onPress={() => navigation.navigate('Resource', { resourceId: id })}
        />
      </Card>
    );
  };

  return (
    <Screen title="Resources" scroll={false}>
      <PagedList
        query={query}
        // Retired ones stay, last, because they can still have bookings.
        rows={query.data && [...query.data].sort((a, b) => b.active - a.active)}
        renderRow={renderRow}
        empty={<Empty icon={mdiCarOutline} message="No resources yet." hint="An administrator adds rooms and vehicles under Admin, Resources." />}
      />
    </Screen>
  );
};

export default Resources;
