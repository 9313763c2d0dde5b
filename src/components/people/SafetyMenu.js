import { useState } from 'react';

import { ReportSheet } from './ReportSheet';
import { useBlockPerson } from './useBlockPerson';
import { useTables } from '../../hooks/useAccount';
import { selectBlockedIds } from '../../store/relations';
import { IconButton } from '../controls/IconButton';
import { ActionMenu } from '../overlays/ActionMenu';

/** A button whose menu reports `target` (as in ReportSheet) or blocks `person`. */
export function SafetyMenu({ person, target, ...buttonProps }) {
  const confirmBlock = useBlockPerson();
  const canBlock = useTables(
    (tables) => Boolean(person) && !selectBlockedIds(tables).has(person.id),
  );
  const [openSheetName, setOpenSheetName] = useState(null);

  function closeSheet() {
    setOpenSheetName(null);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label="More"
        onPress={() => setOpenSheetName('menu')}
        {...buttonProps}
      />
      <ActionMenu
        title={person?.displayName}
        isOpen={openSheetName === 'menu'}
        onClose={closeSheet}
        actions={[
          {
            label: `Report this ${target.targetType}`,
            icon: 'flag-outline',
            onPress: () => setOpenSheetName('report'),
          },
          canBlock && {
            label: `Block @${person.handle}`,
            icon: 'ban-outline',
            isDestructive: true,
            onPress: () => confirmBlock(person),
          },
        ]}
      />
      <ReportSheet isOpen={openSheetName === 'report'} onClose={closeSheet} target={target} />
    </>
  );
}
