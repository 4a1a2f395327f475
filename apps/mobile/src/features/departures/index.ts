export { useLiveBoard } from './hooks/useLiveBoard';
export { comingRows } from './model/board';
export { viaText } from './model/rowLabels';
export { connectionRow, type BoardRow } from './model/rows';
export { openBoardRow } from './store/openedConnection';
