import { mdiChevronLeft, mdiChevronRight } from '@mdi/js';
import Button from '../Button';
import Row from '../Row';

/** Arrows around its child. `onStep` gets -1 or 1. */
const Stepper = ({ unit, onStep, children }) => (
  <Row gap={0} style={{ flexShrink: 1 }}>
    <Button iconOnly kind="text" icon={mdiChevronLeft} label={`Previous ${unit}`} onPress={() => onStep(-1)} />
    {children}
    <Button iconOnly kind="text" icon={mdiChevronRight} label={`Next ${unit}`} onPress={() => onStep(1)} />
  </Row>
);

export default Stepper;
