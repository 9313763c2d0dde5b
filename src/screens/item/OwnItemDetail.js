import { useNavigation } from '@react-navigation/native';
import { useShallow } from 'zustand/react/shallow';

import { ItemActions } from './ItemActions';
import { ItemLayout } from './ItemLayout';
import { FailedItemNotice, PendingItemNotice } from './ItemSyncNotice';
import { OpenButtons } from './OpenButtons';
import { SourceLinkRow } from './SourceLinkRow';
import { isPlaceKind } from '../../../functions/shared/kinds';
import { PrivacySwitch } from '../../components/items/PrivacySwitch';
import { useDeleteItems } from '../../components/items/useDeleteItems';
import { useLinkInspection } from '../../components/items/useLinkInspection';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { PlaceMapCard } from '../../components/map/PlaceMapCard';
import { isFoundByOther } from '../../domain/items';
import { useAccount, useTables } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useCopyLink } from '../../hooks/useCopyText';
import { useGoBack } from '../../hooks/useGoBack';
import { updateItems } from '../../store/items';
import { listLiveRows } from '../../store/selectors';

export function OwnItemDetail({ item }) {
  const menuActions = useMenuActions(item);
  const isPlace = isPlaceKind(item.kind);
  useLinkInspection(item);

  return (
    <ItemLayout
      item={item}
      hasCredit={isFoundByOther(item)}
      menuActions={menuActions}
      footer={(item.url !== null || isPlace) && <OpenButtons item={item} />}
    >
      <ItemActions item={item} />
      {item.syncState === 'failed' && <FailedItemNotice item={item} />}
      {isPlace && <PlaceMapCard item={item} isOwn />}
      <ItemProperties item={item} />
      {item.syncState === 'pending' && <PendingItemNotice item={item} />}
    </ItemLayout>
  );
}

function useMenuActions(item) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const copyLink = useCopyLink(item.url);
  const deleteItemsWithUndo = useDeleteItems();

  const [deleteItem] = useAction(() => {
    // Leaving first keeps this screen from showing that the item is gone.
    goBack();
    return deleteItemsWithUndo([item.id]);
  });

  return [
    {
      label: 'Edit',
      icon: 'create-outline',
      onPress: () => navigation.navigate('EditItem', { itemId: item.id }),
    },
    item.url && { label: 'Copy link', icon: 'copy-outline', onPress: copyLink },
    { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: deleteItem },
  ];
}

function ItemProperties({ item }) {
  const account = useAccount();
  const navigation = useNavigation();
  const collections = useTables(
    useShallow((tables) =>
      listLiveRows(tables.collections).filter(({ itemIds }) => itemIds.includes(item.id)),
    ),
  );
  const [setPrivacy] = useAction((isPrivate) => updateItems(account, [item.id], { isPrivate }));

  return (
    <ListGroup>
      {item.url && <SourceLinkRow url={item.url} />}
      {collections.map(({ id, title }) => (
        <ListRow
          key={id}
          icon="albums-outline"
          title={`In ${title}`}
          onPress={() => navigation.navigate('CollectionDetail', { collectionId: id })}
        />
      ))}
      <PrivacySwitch isPrivate={item.isPrivate} onChange={setPrivacy} />
    </ListGroup>
  );
}
