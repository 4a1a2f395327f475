export { LocationRow } from './components/LocationRow';
export { MapLegend } from './components/MapLegend';
export { TrainIcon } from './components/Markers';
export { RailMap } from './components/RailMap';
export { toMapTrain, toCoordinates, type MapTrain, type MapNetwork } from './model/mapData';
export { MapPreloader, lazyTripMapLayout } from './mapModules';
