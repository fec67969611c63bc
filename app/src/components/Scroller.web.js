import { useRef } from 'react';
import { ScrollView } from 'react-native';

const CONTROLS = 'button:not(:disabled), input, textarea, [tabindex="0"]';

/** A keyboard scrolls what has the focus, so long content without any control takes the focus itself. */
const Scroller = (props) => {
  const scroller = useRef();
  const offerFocus = () => {
    const node = scroller.current?.getScrollableNode();
    if (node?.scrollHeight > node?.clientHeight && !node.querySelector(CONTROLS)) node.tabIndex = 0;
    else node?.removeAttribute('tabindex');
  };
  return <ScrollView ref={scroller} onContentSizeChange={offerFocus} {...props} />;
};

export default Scroller;
