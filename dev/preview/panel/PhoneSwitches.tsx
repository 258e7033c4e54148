import type {PermissionName} from '../../../app/device/permissions';
import {CameraSourcePicker} from '../CameraSourcePicker';
import {updatePreviewSettings} from '../previewSettings';
import {usePreviewSettings} from '../usePreviewSettings';
import {Checkbox, Section, Select} from './controls';

const PERMISSION_LABELS: [PermissionName, string][] = [
  ['camera', 'Allow the camera'],
  ['location', 'Allow location'],
  ['backgroundLocation', 'Allow background location'],
];

const TILT_OPTIONS: [number, string][] = [
  [0, 'Flat'],
  [25, 'Tilted'],
  [90, 'Upright'],
];

export const PhoneSwitches = () => {
  const settings = usePreviewSettings();
  const {refusedPermissions} = settings;

  const setPermission = (name: PermissionName, isAllowed: boolean) =>
    updatePreviewSettings({
      refusedPermissions: isAllowed
        ? refusedPermissions.filter(refusedName => refusedName !== name)
        : [...refusedPermissions, name],
    });

  return (
    <>
      <Section title="Camera">
        <CameraSourcePicker />
        <p>The picture must show the marker that you registered.</p>
        <Select
          label="Phone angle"
          value={settings.tiltDegrees}
          options={TILT_OPTIONS}
          onChange={tiltDegrees => updatePreviewSettings({tiltDegrees})}
        />
      </Section>
      <Section title="Phone">
        <Checkbox
          label="Airplane mode"
          isChecked={settings.isOffline}
          onChange={isOffline => updatePreviewSettings({isOffline})}
        />
        <Checkbox
          label="Storage full"
          isChecked={settings.isDiskFull}
          onChange={isDiskFull => updatePreviewSettings({isDiskFull})}
        />
        <Checkbox
          label="Walk a replayed route"
          isChecked={settings.isReplayingRoute}
          onChange={isReplayingRoute =>
            updatePreviewSettings({isReplayingRoute})
          }
        />
      </Section>
      <Section title="Permissions">
        {PERMISSION_LABELS.map(([name, label]) => (
          <Checkbox
            key={name}
            label={label}
            isChecked={!refusedPermissions.includes(name)}
            onChange={isAllowed => setPermission(name, isAllowed)}
          />
        ))}
      </Section>
    </>
  );
};
