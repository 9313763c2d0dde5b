import { fireEvent, waitFor, within } from '@testing-library/react-native';

import { PORTO } from './mapData';
import { createSignedInPhone } from './phones';
import { renderTab } from './renderApp';
import { getFocusPoint, getStreetCamera } from '../../src/domain/map/camera';
import { getDistanceMeters } from '../../src/domain/map/geodesy';
import { saveItems } from '../../src/store/items';

// The fake device is in Lisbon, 170 m from TASCA and 560 m from GARDEN.
export const TASCA = {
  kind: 'restaurant',
  title: 'Tasca',
  address: 'Largo do Carmo 4',
  lat: 38.712,
  lng: -9.141,
};
export const GARDEN = { kind: 'place', title: 'Garden', lat: 38.7157, lng: -9.1421 };
export const PORTO_TOWER = { kind: 'place', title: 'Porto tower', ...PORTO };
export const UNPINNED_SHOP = { kind: 'place', title: 'Bookshop' };

/** Opens the Map tab of a new user who saved `places`, in that order. */
export async function openMapTab({ places = [], permission = 'granted', preparePhone } = {}) {
  const phone = await createSignedInPhone();
  phone.device.location.permissionState.status = permission;
  const items = [];
  for (const place of places) items.push(...(await saveItems(phone.account, [place])));
  await preparePhone?.(phone, items);

  const app = await renderTab(phone, 'Map');
  await findMapView(app);
  return { app, phone, items };
}

export function findMapView(app) {
  return app.findByLabelText('Map view');
}

export async function panMapTo(app, point) {
  const mapView = await findMapView(app);
  fireEvent(mapView, 'touchStart');
  fireEvent(mapView, 'cameraChange', getStreetCamera(point, mapView.props.viewport));
}

export function expectMapCenteredOn(app, point) {
  return waitFor(() => {
    const { camera, viewport } = app.getByLabelText('Map view').props;
    expect(getDistanceMeters(getFocusPoint(camera, viewport), point)).toBeLessThan(1);
  });
}

/** `expectedLabels` are those of every button in the Near me list, in order. */
export function expectNearbyList(app, expectedLabels) {
  return waitFor(() => {
    const buttons = within(app.getByLabelText('Places by distance')).queryAllByRole('button');
    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(expectedLabels);
  });
}
