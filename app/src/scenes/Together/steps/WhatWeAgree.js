import { describeAgreement } from '../../../../../common/readBack.js';
import Column from '../../../components/Column';
import { toggled } from '../../../components/inputs/choosing';
import BigChoice from '../BigChoice';
import BigText from '../BigText';
import AgreementFields from './AgreementFields';
import ItemList from './ItemList';

const WhatWeAgree = ({ visit, values, change, mayWrite, names }) => (
  <>
    {visit.actions.length && mayWrite('doneActionIds') ? (
      <Column role="group" aria-label="From last time">
        <BigText variant="heading" role="heading" aria-level={2}>
          From last time: tick what is done
        </BigText>
        {visit.actions.map((action) => (
          <BigChoice
            key={action.id}
            role="checkbox"
            label={action.text}
            detail={describeAgreement(action, { ...names, worker: undefined })}
            chosen={values.doneActionIds.includes(action.id)}
            onPress={() => change({ doneActionIds: toggled(values.doneActionIds, action.id) })}
          />
        ))}
      </Column>
    ) : null}

    {mayWrite('agreements') ? (
      <ItemList
        startsOpen
        items={values.agreements}
        onChange={(agreements) => change({ agreements })}
        itemName="Next step"
        addLabel="Add another step"
        renderItem={(agreement, changeItem, isNew) => <AgreementFields agreement={agreement} visit={visit} onChange={changeItem} autoFocus={isNew} />}
      />
    ) : null}
  </>
);

export default WhatWeAgree;
