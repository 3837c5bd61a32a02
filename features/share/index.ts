export * from './components/PictureEditor';
