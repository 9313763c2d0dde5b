import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useRuntime';
import { useToast } from '../../hooks/useToast';

/** Returns a function that copies `url` and confirms it in a toast. */
export function useCopyLink(url) {
  const { clipboard } = useDevice();
  const showToast = useToast();

  const [copyLink] = useAction(async () => {
    await clipboard.writeText(url);
    showToast({ message: 'Link copied' });
  });
  return copyLink;
}
