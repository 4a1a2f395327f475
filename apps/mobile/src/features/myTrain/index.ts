export { MyTrainTasks } from './MyTrainTasks';
export { BoardingSheet } from './components/BoardingSheet';
export { MyTrainBanner } from './components/MyTrainBanner';
export { MyTrainCard } from './components/MyTrainCard';
export { PinButton } from './components/PinButton';
export { PinTile } from './components/PinTile';
