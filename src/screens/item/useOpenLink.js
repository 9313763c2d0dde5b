import { useNavigation } from '@react-navigation/native';

import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useRuntime';

/** Returns a function that shows `url` without leaving the app. */
export function useOpenLink(url) {
  const navigation = useNavigation();
  const { browserTab } = useDevice();

  const [openLink] = useAction(async () => {
    if (await browserTab.isRequired(url)) await browserTab.openUrl(url);
    else navigation.navigate('Browser', { url });
  });
  return openLink;
}
