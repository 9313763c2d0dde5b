import { useAction } from './useAction';
import { useDevice } from './useRuntime';
import { useToast } from './useToast';

/** Returns `copyText(text, subject)`, which confirms with the toast "<subject> copied". */
export function useCopyText() {
  const { clipboard } = useDevice();
  const showToast = useToast();

  const [copyText] = useAction(async (text, subject) => {
    await clipboard.writeText(text);
    showToast({ message: `${subject} copied` });
  });
  return copyText;
}

/** Returns a function that copies `url`. */
export function useCopyLink(url) {
  const copyText = useCopyText();
  return () => copyText(url, 'Link');
}
