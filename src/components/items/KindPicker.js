import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { ITEM_KINDS } from '../../../functions/shared/kinds';
import { KIND_LABELS } from '../../theme/kinds';
import { Chip } from '../controls/Chip';
import { ChipRow } from '../controls/ChipRow';

/** The visible width of the chip after the selected one, which shows that the row scrolls. */
const NEXT_CHIP_VISIBLE_WIDTH = 48;

/** One chip per kind. The selected chip scrolls into view, since detection can select any of them. */
export function KindPicker({ value, onChange }) {
  const rowRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const [chipEnds, setChipEnds] = useState({});
  const selectedEndX = chipEnds[value];

  useEffect(() => {
    if (selectedEndX === undefined) return;
    const overflowWidth = selectedEndX + NEXT_CHIP_VISIBLE_WIDTH - windowWidth;
    rowRef.current.scrollTo({ x: Math.max(0, overflowWidth) });
  }, [selectedEndX, windowWidth]);

  function storeChipEnd(kind, { x, width }) {
    setChipEnds((ends) => ({ ...ends, [kind]: x + width }));
  }

  return (
    <ChipRow ref={rowRef} role="radiogroup" label="Kind">
      {ITEM_KINDS.map((kind) => (
        <Chip
          key={kind}
          role="radio"
          label={KIND_LABELS[kind]}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
          onLayout={(event) => storeChipEnd(kind, event.nativeEvent.layout)}
        />
      ))}
    </ChipRow>
  );
}
