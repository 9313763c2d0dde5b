import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ItemLayout } from './ItemLayout';
import { SourceLinkRow } from './SourceLinkRow';
import { isPlaceKind } from '../../../functions/shared/kinds';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { PlaceMapCard } from '../../components/map/PlaceMapCard';
import { PersonAvatar } from '../../components/people/PersonAvatar';
import { ReportSheet } from '../../components/people/ReportSheet';
import { ResaveButton } from '../../components/people/ResaveButton';
import { useRow } from '../../hooks/useAccount';
import { useCopyLink } from '../../hooks/useCopyText';

/** A followed person's item, which the user can only read, re-save, share or report. */
export function CircleItemDetail({ item }) {
  const navigation = useNavigation();
  const owner = useRow('people', item.ownerId);
  const copyLink = useCopyLink(item.url);
  const [isReporting, setIsReporting] = useState(false);

  const menuActions = [
    item.url && { label: 'Copy link', icon: 'copy-outline', onPress: copyLink },
    {
      label: 'Report',
      icon: 'flag-outline',
      isDestructive: true,
      onPress: () => setIsReporting(true),
    },
  ];

  return (
    <ItemLayout
      item={item}
      hasCredit
      menuActions={menuActions}
      footer={<ResaveButton item={item} variant="full" />}
    >
      <ListGroup>
        <ListRow
          leading={<PersonAvatar person={owner} size={36} />}
          title={owner ? `Saved by @${owner.handle}` : 'Saved by someone you follow'}
          subtitle={owner?.displayName}
          onPress={() => navigation.navigate('PersonProfile', { userId: item.ownerId })}
        />
        {item.url && <SourceLinkRow url={item.url} />}
      </ListGroup>
      {isPlaceKind(item.kind) && <PlaceMapCard item={item} />}
      <ReportSheet
        isOpen={isReporting}
        onClose={() => setIsReporting(false)}
        target={{ targetType: 'item', targetId: item.id }}
      />
    </ItemLayout>
  );
}
