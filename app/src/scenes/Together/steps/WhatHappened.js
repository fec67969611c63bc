import { mdiAccountPlusOutline } from '@mdi/js';
import { useRef } from 'react';
import { limits } from '../../../../../common/limits.js';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import BigButton from '../BigButton';
import BigInput from '../BigInput';
import BigText from '../BigText';
import ClientCard from './ClientCard';
import ItemList from './ItemList';

const starters = ['I think', 'It was good that', 'It was hard when', 'I would like'];

const WhatHappened = ({ values, change, mayWrite, names }) => {
  const ownWords = useRef(null);
  const start = (starter) => {
    change({ clientWords: [values.clientWords.trimEnd(), `${starter} `].filter(Boolean).join('\n').slice(0, limits.text) });
    ownWords.current.focus();
  };

  return (
    <>
      <Card>
        <BigInput
          label="What we write together"
          lines={3}
          maxLength={limits.entryText}
          disabled={!mayWrite('text')}
          value={values.text}
          onChange={(text) => change({ text })}
        />
      </Card>

      {mayWrite('clientWords') ? (
        <ClientCard>
          <BigInput
            ref={ownWords}
            label="In your own words"
            hint={`Type, or speak with the microphone on the keyboard. ${names.worker} cannot change this later.`}
            lines={3}
            value={values.clientWords}
            onChange={(clientWords) => change({ clientWords })}
          />
          <Column role="group" aria-label="Ways to start">
            <BigText size={16} color="muted">
              Not sure how to start? Pick one.
            </BigText>
            <Row wrap>
              {starters.map((starter) => (
                <BigButton key={starter} kind="outlined" size={16} label={`${starter}…`} onPress={() => start(starter)} />
              ))}
            </Row>
          </Column>
        </ClientCard>
      ) : null}

      {mayWrite('statements') ? (
        <ItemList
          items={values.statements}
          onChange={(statements) => change({ statements })}
          itemName="Statement"
          addLabel="Someone else wants to say something"
          addIcon={mdiAccountPlusOutline}
          renderItem={({ name, text }, changeItem, isNew) => (
            <>
              <BigInput
                label="Who is speaking?"
                autoFocus={isNew}
                autoCapitalize="words"
                value={name}
                onChange={(next) => changeItem({ name: next })}
              />
              <BigInput label="What they say" lines={2} value={text} onChange={(next) => changeItem({ text: next })} />
            </>
          )}
        />
      ) : null}
    </>
  );
};

export default WhatHappened;
