import { Chip } from '../../components/controls/Chip';
import { ChipRow } from '../../components/controls/ChipRow';

const KIND_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'restaurant', label: 'Restaurants' },
  { value: 'place', label: 'Places' },
];
const UNPINNED_OPTION = { value: 'unpinned', label: 'No pin' };

export function PlaceFilterChips({ filter, hasUnpinnedPlaces, onChange }) {
  const hasUnpinnedOption = hasUnpinnedPlaces || filter === UNPINNED_OPTION.value;
  const options = hasUnpinnedOption ? [...KIND_OPTIONS, UNPINNED_OPTION] : KIND_OPTIONS;

  return (
    <ChipRow role="radiogroup" label="Filter places">
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === filter}
          onPress={() => onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
