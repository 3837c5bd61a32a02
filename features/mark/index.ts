export * from './api/editMark';
export * from './hooks/useSavedMarks';
export * from './model/mark';
export * from './store/marksTable';
export { selectedMarkTable, selectMark } from './store/selectedMarkStore';
export * from './components/SelectedMarkButton';
export * from './util/searchMarks';
