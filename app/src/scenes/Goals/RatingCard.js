import { useNavigation } from '@react-navigation/native';
import { entryEntity } from '../../../../common/entities/entries.js';
import { ratingEntity } from '../../../../common/entities/goals.js';
import { describeRater } from '../../../../common/goalProgress.js';
import { can } from '../../../../common/rights.js';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { ratings } from '../../queries/goals';
import { confirm } from '../../services/dialogs';
import { useMe, useRights } from '../../services/signInState';
import colors from '../../utils/colors';
import { dateOf, formatDay, formatInstant } from '../../utils/time';
import { clientOf, useMayChange } from './planning';

const withdraw = async ({ id, value }) => {
  const message = 'It leaves the chart and stays in the list of ratings. This cannot be undone.';
  if (await confirm({ title: `Withdraw the rating of ${value}?`, message, action: 'Withdraw', danger: true })) await ratings.act(id, 'withdraw');
};

/** One rating with its note and entry. `about` names its goal, and `controls` join its buttons. */
const RatingCard = ({ rating, theCase, about, controls, ...props }) => {
  const navigation = useNavigation();
  const isMine = rating.authorId === useMe().id && !rating.enteredByClient;
  const may = useMayChange(theCase);
  const mayWithdraw = isMine && !rating.withdrawnAt && may(ratingEntity, ...ratingEntity.rightFields);
  const hasEntry = can(useRights(), entryEntity) && rating.entryId;
  const isClients = rating.perspective === 'client' && !rating.withdrawnAt;
  const hasButtons = hasEntry || mayWithdraw || controls;

  return (
    <Card style={[{ gap: 2 }, hasButtons && { paddingBottom: 2 }, isClients && { backgroundColor: colors.clientTint }]} {...props}>
      {about ? <Text variant="small">{about}</Text> : null}
      <Row spread top>
        <Text bold color={isClients ? 'clientDark' : 'text'} style={rating.withdrawnAt && { textDecorationLine: 'line-through' }}>
          {rating.perspective ? `${rating.value} · ${describeRater(rating, clientOf(theCase))}` : (rating.authorName ?? 'Rating')}
        </Text>
        {rating.at === undefined ? null : <Text variant="small" style={{ flexShrink: 0, marginTop: 2 }} children={formatDay(dateOf(rating.at))} />}
      </Row>
      {rating.note ? <Text selectable>{rating.note}</Text> : null}
      {rating.withdrawnAt ? <Text variant="small">Withdrawn · {formatInstant(rating.withdrawnAt)}</Text> : null}
      {hasButtons ? (
        <Row wrap gap={0} style={{ marginHorizontal: -8 }}>
          {hasEntry ? (
            <Button small kind="text" label="Open the entry" onPress={() => navigation.navigate('Entry', { entryId: rating.entryId })} />
          ) : null}
          {mayWithdraw ? <Button small saves kind="text" label="Withdraw" onPress={() => withdraw(rating)} /> : null}
          <Row gap={0} style={{ marginLeft: 'auto' }} children={controls} />
        </Row>
      ) : null}
    </Card>
  );
};

export default RatingCard;
