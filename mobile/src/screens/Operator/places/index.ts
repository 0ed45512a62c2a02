export { PlaceEditorScreen } from './PlaceEditorScreen';
export { PlacesScreen } from './PlacesScreen';
