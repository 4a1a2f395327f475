export { LocationRow } from './components/LocationRow';
export { MapLegend } from './components/MapLegend';
export { TrainIcon } from './components/Markers';
export { RailMap } from './components/RailMap';
export { mapTrain, toCoordinates, type MapTrain, type Network } from './model/mapData';
export { MapPreloader, tripMapLayout } from './mapModules';
