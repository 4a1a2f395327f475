// Google's views become plain ones that keep their props. Each drawing of a marker is noted.
jest.mock('react-native-maps', () => {
  const { createElement } = require('react');
  const { googleMap } = require('../trip/deviceState');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: ({ ref, ...props }) => createElement('GoogleMapView', props),
    Polyline: 'GooglePolyline',
    Marker: (props) => {
      googleMap().drawings.push(props);
      return createElement('GoogleMarker', props);
    },
  };
});
