import { useStore } from 'zustand';

import { SAMPLE_POSITIONS } from '../conditions.mjs';

const PERMISSIONS = { Granted: 'granted', 'Not asked yet': 'askable', Blocked: 'blocked' };
const PERMISSION_ANSWERS = { Allow: 'granted', 'Deny once': 'askable', Deny: 'blocked' };

const SECTIONS = {
  Phone: [
    { name: 'isAirplaneMode', label: 'Airplane mode' },
    { name: 'isDiskFull', label: 'Disk full' },
    { name: 'hasLocationServices', label: 'Location services' },
    { name: 'position', label: 'Position', options: SAMPLE_POSITIONS },
  ],
  Permissions: [
    { name: 'locationPermission', label: 'Location', options: PERMISSIONS },
    { name: 'cameraPermission', label: 'Camera', options: PERMISSIONS },
    { name: 'notificationPermission', label: 'Notifications', options: PERMISSIONS },
    { name: 'permissionAnswer', label: 'When the app asks', options: PERMISSION_ANSWERS },
  ],
};

function ConditionCheckbox({ store, name, label }) {
  const isChecked = useStore(store, (conditions) => conditions[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        checked={isChecked}
        onChange={(event) => store.setState({ [name]: event.target.checked })}
      />
    </label>
  );
}

/** `options` maps each option's label to the value that the condition takes. */
function ConditionSelect({ store, name, label, options }) {
  const valueJson = useStore(store, (conditions) => JSON.stringify(conditions[name]));
  const optionLabels = Object.keys(options);
  return (
    <label>
      {label}
      <select
        value={optionLabels.find(
          (optionLabel) => JSON.stringify(options[optionLabel]) === valueJson,
        )}
        onChange={(event) => store.setState({ [name]: options[event.target.value] })}
      >
        {optionLabels.map((optionLabel) => (
          <option key={optionLabel}>{optionLabel}</option>
        ))}
      </select>
    </label>
  );
}

export function ConditionControls({ store }) {
  return Object.entries(SECTIONS).map(([heading, controls]) => (
    <section key={heading}>
      <h2>{heading}</h2>
      {controls.map((control) => {
        const Control = control.options ? ConditionSelect : ConditionCheckbox;
        return <Control key={control.name} store={store} {...control} />;
      })}
    </section>
  ));
}
