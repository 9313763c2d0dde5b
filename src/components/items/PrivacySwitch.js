import { SwitchRow } from '../lists/SwitchRow';

/** The "Keep private" switch of one item. */
export function PrivacySwitch({ isPrivate, onChange }) {
  return (
    <SwitchRow
      title="Keep private"
      subtitle={isPrivate ? 'Only you can see this save' : 'Your followers can see this save'}
      icon={isPrivate ? 'lock-closed-outline' : 'lock-open-outline'}
      value={isPrivate}
      onValueChange={onChange}
    />
  );
}
