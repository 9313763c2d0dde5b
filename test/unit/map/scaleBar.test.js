import { getScaleBar } from '../../../src/domain/map/scaleBar';

test.each([
  { lat: 0, zoom: 15, isMetric: true, label: '300 m', widthPoints: 63 },
  { lat: 60, zoom: 15, isMetric: true, label: '200 m', widthPoints: 84 },
  { lat: 0, zoom: 5, isMetric: true, label: '300 km', widthPoints: 61 },
  { lat: 0, zoom: 15, isMetric: false, label: '1000 ft', widthPoints: 64 },
  { lat: 0, zoom: 10, isMetric: false, label: '5 mi', widthPoints: 53 },
])(
  'shows $label at latitude $lat and zoom $zoom',
  ({ lat, zoom, isMetric, label, widthPoints }) => {
    expect(getScaleBar({ lat, zoom }, isMetric)).toEqual({
      label,
      widthPoints: expect.closeTo(widthPoints, 0),
    });
  },
);
