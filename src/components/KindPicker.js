import { useEffect, useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Chip } from './Chip';
import { ChipRow } from './ChipRow';
import { ITEM_KINDS } from '../../functions/shared/kinds';
import { KIND_LABELS } from '../theme/kinds';

/** One chip per kind. The selected chip scrolls into view, since detection can select any of them. */
export function KindPicker({ value, onChange }) {
  const rowRef = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const [chipCenters, setChipCenters] = useState({});
  const selectedCenterX = chipCenters[value];

  useEffect(() => {
    if (selectedCenterX === undefined) return;
    rowRef.current.scrollTo({ x: Math.max(0, selectedCenterX - windowWidth / 2) });
  }, [selectedCenterX, windowWidth]);

  function storeChipCenter(kind, { x, width }) {
    setChipCenters((centers) => ({ ...centers, [kind]: x + width / 2 }));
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
          onLayout={(event) => storeChipCenter(kind, event.nativeEvent.layout)}
        />
      ))}
    </ChipRow>
  );
}
