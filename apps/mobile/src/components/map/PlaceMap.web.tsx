// react-native-maps throws on import in a browser.
export { SketchMap as PlaceMap } from './SketchMap';
