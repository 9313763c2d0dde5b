import { useState } from 'react';

import { ListRow } from '../../components/lists/ListRow';
import { ActionMenu } from '../../components/overlays/ActionMenu';
import { useAction } from '../../hooks/useAction';
import { usePreference } from '../../hooks/usePreference';

const APPEARANCES = {
  system: { label: 'System', icon: 'phone-portrait-outline' },
  dark: { label: 'Dark', icon: 'moon-outline' },
  light: { label: 'Light', icon: 'sunny-outline' },
};

export function AppearanceRow() {
  const [appearance, storeAppearance] = usePreference('appearance');
  const [selectAppearance] = useAction(storeAppearance);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      <ListRow
        icon="contrast"
        title="Appearance"
        value={APPEARANCES[appearance].label}
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Appearance"
        actions={Object.entries(APPEARANCES).map(([name, option]) => ({
          ...option,
          isSelected: name === appearance,
          onPress: () => selectAppearance(name),
        }))}
      />
    </>
  );
}
