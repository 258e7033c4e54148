import {useEffect, useState} from 'react';
import type {DeviceServices} from '../../device/deviceServices';
import type {PermissionStatus} from '../../device/permissions';
import {useDevice} from '../../device/useDevice';

const LOCATION_DENIED_KEY = 'hasDeniedCaptureLocation';

/** Never prompts again after a denial, because a prompt would delay the release of a fish. */
const requestLocationUnlessDenied = async ({
  keyValueStorage,
  permissions,
}: DeviceServices) => {
  if (await keyValueStorage.getItem(LOCATION_DENIED_KEY)) {
    return permissions.checkPermission('location');
  }
  const status = await permissions.requestPermission('location');
  // A grant is not recorded: "Allow once" expires, and must then be requested again.
  if (status !== 'granted') {
    await keyValueStorage.setItem(LOCATION_DENIED_KEY, 'true');
  }
  return status;
};

/** Requests both permissions, and checks them again on return from the system settings. */
export const useCapturePermissions = () => {
  const device = useDevice();
  const [camera, setCamera] = useState<PermissionStatus>();
  const [location, setLocation] = useState<PermissionStatus>();

  useEffect(() => {
    const {appState, permissions} = device;

    const requestPermissions = async () => {
      const cameraStatus = await permissions.requestPermission('camera');
      setCamera(cameraStatus);
      if (cameraStatus === 'granted') {
        setLocation(await requestLocationUnlessDenied(device));
      }
    };
    requestPermissions();

    return appState.subscribe(async isForeground => {
      if (isForeground) {
        setCamera(await permissions.checkPermission('camera'));
        setLocation(await permissions.checkPermission('location'));
      }
    });
  }, [device]);

  return {camera, location};
};
