import { useAction } from './useAction';
import { useRuntime } from './useRuntime';

/** Returns `{ label, icon, onPress }` for the operator's terms, privacy policy and contact. */
export function useOperatorLinks() {
  const { config, device } = useRuntime();
  const [openUrl] = useAction(device.system.openUrl);
  const { termsUrl, privacyUrl, contactEmail } = config.operator;

  return [
    { label: 'Terms', icon: 'document-text-outline', onPress: () => openUrl(termsUrl) },
    { label: 'Privacy', icon: 'shield-checkmark-outline', onPress: () => openUrl(privacyUrl) },
    { label: 'Contact', icon: 'mail-outline', onPress: () => openUrl(`mailto:${contactEmail}`) },
  ];
}
