import { useEffect, useRef, useState } from 'react';
import { countPoints, MOST_SIGNATURE_POINTS } from '../../../common/signature.js';
import { createState } from '../utils/createState';

// Points closer than this, in pixels, add size and no shape.
const SMALLEST_STEP = 1.5;

/** True while a pad is drawn on. A phone's scroll view would take the gesture over, so it stands still meanwhile. */
export const drawingState = createState(false);

const share = (pixels, length) => Math.round(Math.min(1, Math.max(0, pixels / length)) * 1000) / 1000;

/** Turns a finger, pen or mouse on a view into strokes. Gives the view's `handlers`, and `strokes` with the one being drawn. */
export const useStrokes = (finished, onChange) => {
  const size = useRef(null);
  const gesture = useRef(null);
  const [current, setCurrent] = useState(null);
  useEffect(() => () => drawingState.set(false), []);

  const extend = ({ nativeEvent: { pageX, pageY, identifier } }) => {
    if (!gesture.current) return;
    const { finger, left, top, last, points, room } = gesture.current;
    const isSmallStep = last && Math.hypot(pageX - last.pageX, pageY - last.pageY) < SMALLEST_STEP;
    if (identifier !== finger || isSmallStep || points.length >= room) return;
    gesture.current.last = { pageX, pageY };
    points.push([share(pageX - left, size.current.width), share(pageY - top, size.current.height)]);
    setCurrent([...points]);
  };

  // Android reports `location` against whatever is under the finger, so only the first one is used.
  const begin = (event) => {
    const { pageX, pageY, locationX, locationY, identifier } = event.nativeEvent;
    const room = MOST_SIGNATURE_POINTS - countPoints(finished);
    gesture.current = { finger: identifier, left: pageX - locationX, top: pageY - locationY, points: [], room };
    drawingState.set(true);
    extend(event);
    // Keeps Android's native views from taking the gesture.
    return true;
  };

  const end = () => {
    if (gesture.current?.points.length) onChange([...finished, gesture.current.points]);
    gesture.current = null;
    drawingState.set(false);
    setCurrent(null);
  };

  return {
    strokes: current ? [...finished, current] : finished,
    handlers: {
      onLayout: ({ nativeEvent }) => (size.current = nativeEvent.layout),
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: begin,
      onResponderMove: extend,
      onResponderRelease: end,
      onResponderTerminate: end,
    },
  };
};
